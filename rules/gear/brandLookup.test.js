import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MODELS,
  brandKey,
  brandsOf,
  canonicalBrand,
  currentBrand,
  modelKey,
  modelsOf,
} from './brandLookup.js';
import { BRANDS } from './brands.js';
import { CATEGORIES } from './catalogue.js';
import { suggestGear } from './suggest.js';

const labels = (text, options) =>
  suggestGear(text, options).map(({ label }) => label);

test('the brand list covers eight categories, and no spelling names two brands', () => {
  assert.ok(brandsOf().length >= 60);
  assert.ok(new Set(MODELS.map(({ category }) => category)).size >= 8);
  for (const { category, model } of MODELS)
    assert.ok(CATEGORIES.includes(category), model);
  for (const { name, spellings = [] } of BRANDS) {
    for (const spelling of [name, ...spellings])
      assert.equal(canonicalBrand(spelling.toUpperCase()), name);
  }
});

test('spellings share a name and a key', () => {
  for (const spelling of ['fone', 'f one', ' F-ONE ', 'F.One']) {
    assert.deepEqual(
      [canonicalBrand(spelling), brandKey(spelling)],
      ['F-One', 'fone'],
    );
  }
  assert.equal(brandKey('Moses'), brandKey('SAB Foil'));
  assert.equal(modelKey('Evo D/LAB'), modelKey('evo dlab'));
});

test('unknown brands and models stay as typed', () => {
  assert.equal(canonicalBrand('  Garage  Kites '), 'Garage Kites');
  assert.equal(canonicalBrand('constructor'), 'constructor');
  assert.deepEqual(modelsOf('Garage Kites', 'kite'), []);
  assert.deepEqual([brandKey(null), modelKey(undefined)], ['', '']);
});

test('the old North is Duotone, and today’s North is not', () => {
  for (const model of ['Rebel', 'evo sls', 'Click Bar', 'X-Ride'])
    assert.equal(currentBrand('north', model), 'Duotone');
  for (const model of [...modelsOf('North'), 'Evolution', undefined])
    assert.equal(currentBrand('north', model), 'North');
  assert.equal(currentBrand('Core', 'Rebel'), 'Core');
});

test('models are listed by category', () => {
  assert.deepEqual(modelsOf('duotone', 'bar'), ['Click Bar', 'Trust Bar']);
  assert.ok(!brandsOf('kite').includes('Mystic'));
});

test('the first suggestion follows prefixes, spellings, renames and slips', () => {
  const expected = {
    duo: 'Duotone',
    'f one': 'F-One',
    switchbl: 'Cabrinha Switchblade',
    swichblade: 'Cabrinha Switchblade',
    cabrina: 'Cabrinha',
    'north reb': 'Duotone Rebel',
    'core xr 7': 'Core XR7',
    evo: 'Duotone Evo',
  };
  for (const [typed, label] of Object.entries(expected))
    assert.equal(labels(typed)[0], label);
});

test('suggestions keep to the category and the limit', () => {
  assert.deepEqual(suggestGear('orbit', { category: 'board' }), [
    { label: 'Naish Orbit', brand: 'Naish', model: 'Orbit', category: 'board' },
  ]);
  assert.deepEqual(labels('north', { limit: 2 }), ['North', 'North Orbit']);
  for (const typed of ['', ' - ', 'zzzzzz', 'a'.repeat(2000)])
    assert.deepEqual(labels(typed), []);
});
