import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { DEFAULT_LANGUAGE, LANGUAGES, LOCALES } from './index.js';

const ROOT = join(import.meta.dirname, '../..');
const SKIPPED = /^(node_modules|android|ios|locales|testing)$|\.test\.js$/;
const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[path + name, value]]
      : flatten(value, `${path}${name}.`),
  );

/** Each key with its placeholders. A key's plural forms count as one. */
function shapeOf(language) {
  const shape = {};
  for (const [key, text] of flatten(LOCALES[language])) {
    const base = key.replace(PLURAL, '');
    const names = text.match(/(?<={{)\w+/g) ?? [];
    shape[base] = [...new Set([...(shape[base] ?? []), ...names])].sort();
  }
  return shape;
}

const sourcesIn = folder =>
  readdirSync(folder, { withFileTypes: true })
    .filter(entry => !SKIPPED.test(entry.name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : [path];
    })
    .filter(path => path.endsWith('.js'));

for (const language of LANGUAGES) {
  test(`${language} has every key, with the same placeholders`, () => {
    assert.deepEqual(shapeOf(language), shapeOf(DEFAULT_LANGUAGE));
  });

  test(`${language} has no blank text, and both forms of each plural`, () => {
    const texts = new Map(flatten(LOCALES[language]));
    const needed = [...texts.keys()].flatMap(key =>
      PLURAL.test(key)
        ? ['_one', '_other'].map(form => key.replace(PLURAL, form))
        : [key],
    );
    assert.deepEqual(
      needed.filter(key => !texts.get(key)?.trim()),
      [],
    );
  });

  test(`${language} leaves km or mi to the reader's setting`, () => {
    assert.deepEqual(
      flatten(LOCALES[language]).filter(([, text]) => /\bkm\b/.test(text)),
      [],
    );
  });
}

test('every key that the source names exists', () => {
  const keys = Object.keys(shapeOf(DEFAULT_LANGUAGE));
  const areas = Object.keys(LOCALES[DEFAULT_LANGUAGE]).join('|');
  // A string that starts with an area, or any that goes to `t`; a template counts up to its first value.
  const naming = new RegExp(
    `(?:\\bt\\(\\s*['\`]|['\`](?=(?:${areas})\\.))([\\w.]+)(['\`]|\\$\\{)`,
    'g',
  );
  const named = ['app', 'server', 'rules']
    .flatMap(folder => sourcesIn(join(ROOT, folder)))
    .flatMap(path =>
      [...readFileSync(path, 'utf8').matchAll(naming)].map(([, key, end]) => ({
        where: `${relative(ROOT, path)}: ${key}`,
        exists:
          end === '${'
            ? keys.some(known => known.startsWith(key))
            : keys.some(known => `${known}.`.startsWith(`${key}.`)),
      })),
    );
  assert.ok(named.length > 100);
  assert.deepEqual(
    named.filter(({ exists }) => !exists).map(({ where }) => where),
    [],
  );
});
