import assert from 'node:assert/strict';
import { test } from 'node:test';
import de from '../locales/de.js';
import en from '../locales/en.js';
import { CATALOGUE, CONDITIONS, FACTS } from './catalogue.js';
import { readSize } from './readSize.js';

const gear = Object.entries(CATALOGUE);

test('ids are unique across categories, and safe in a URL', () => {
  const ids = gear.flatMap(([category, { subtypes, sizeBands }]) => [
    category,
    ...subtypes,
    ...sizeBands.map(band => band.id),
  ]);
  assert.equal(new Set(ids).size, ids.length);
  for (const id of ids) assert.equal(encodeURIComponent(id), id);
});

test('every id has its text in both languages', () => {
  const keys = [
    ...CONDITIONS.map(id => `condition.${id}`),
    ...gear.flatMap(([id, { subtypes, facts }]) => [
      `category.${id}`,
      `categories.${id}`,
      `count.${id}_one`,
      `count.${id}_other`,
      `sizeHeading.${id}`,
      ...subtypes.map(subtype => `subtype.${subtype}`),
      ...facts.flatMap(name =>
        ['label', ...FACTS[name]].map(value => `fact.${name}.${value}`),
      ),
    ]),
  ];
  for (const locale of [en, de]) {
    for (const key of keys) {
      assert.equal(
        typeof key
          .split('.')
          .reduce((texts, part) => texts?.[part], locale.gear),
        'string',
        key,
      );
    }
  }
});

test('each size example falls into a band', () => {
  for (const [category, { sizeExample, sizeBands }] of gear) {
    if (sizeBands.length > 0)
      assert.ok(readSize(category, sizeExample).band, category);
  }
});
