import assert from 'node:assert/strict';
import { test } from 'node:test';
import { similarValues } from './draftSimilar.js';
import {
  sizeSuggestions,
  suggestionsFor,
  titleCompletions,
} from './draftSuggestions.js';
import { sizeEntries, withEntries } from './draftTitle.js';
import { valuesOf } from './draftValues.js';
import { CATEGORIES } from './gear/catalogue.js';

const blank = valuesOf({});
const titled = (title, entries) => withEntries(blank, { title, ...entries });
const withSize = (values, size) =>
  withEntries(values, sizeEntries(values, size));

test('suggests brands, then the models of that brand', () => {
  const labels = (name, values) =>
    suggestionsFor(name, { ...blank, category: 'kite', ...values }).map(
      ({ label }) => label,
    );
  assert.equal(labels('brand', { brand: 'cabrina' })[0], 'Cabrinha');
  assert.deepEqual(labels('brand', { brand: 'Cabrinha' }), []);
  assert.ok(
    labels('model', { brand: 'Cabrinha', model: 'sw' }).includes('Switchblade'),
  );
  assert.deepEqual(labels('model', { brand: 'Homemade', model: 'sw' }), []);
});

for (const [typed, first] of [
  ['stri', 'F-One Strike '],
  ['switchbl', 'Cabrinha Switchblade '],
  ['cabrina', 'Cabrinha '],
  ['Duotone ', 'Duotone Evo '],
  ['Duotone Evo s', 'Duotone Evo SLS '],
  ['Duotone 2022 ev', 'Duotone 2022 Evo '],
  ['Verkaufe 9m orbi', 'Verkaufe 9m North Orbit '],
  ['Duotone Evo ', undefined],
  ['Core XR7 9qm inkl. Sensor', undefined],
  ['wing ', undefined],
]) {
  test(`the first completion of "${typed}"`, () =>
    assert.equal(titleCompletions(titled(typed))[0]?.title, first));
}

test('completions keep to a category that the poster chose', () => {
  const completions = titleCompletions(titled('stri', { category: 'wing' }));
  assert.deepEqual(
    completions.map(({ label }) => label),
    ['F-One Strike', 'F-One Strike CWC'],
  );
});

test('every offered size ends up in the title and in its field', () => {
  for (const category of CATEGORIES) {
    const values = titled('Hardly used, with bag', { category });
    for (const size of sizeSuggestions(values)) {
      const sized = withSize(values, size);
      assert.deepEqual(
        [sized.title, sized.size],
        [`Hardly used ${size}, with bag`, size],
      );
      assert.deepEqual(sizeSuggestions(sized), []);
    }
  }
});

test('a size goes before the year and the extras, and not into a full title', () => {
  const titleOf = title => withSize(titled(title), '9 m²').title;
  assert.equal(titleOf('Core XR7 2021'), 'Core XR7 9 m² 2021');
  assert.equal(titleOf('2022 Evo SLS mit Bar'), '2022 Evo SLS 9 m² mit Bar');
  const full = titled('Core XR7 '.padEnd(80, 'a'));
  assert.deepEqual(sizeEntries(full, '9 m²'), { size: '9 m²' });
});

test('a similar listing follows its new title, and keeps what the old one did not say', () => {
  const similar = similarValues(
    valuesOf({
      title: 'Core XR7 9qm with bar',
      category: 'kite',
      brand: 'Core',
      model: 'XR7',
      size: '9qm',
      year: 2021,
      facts: { barIncluded: 'yes', repairs: 'none' },
      photos: [{ key: 'a' }],
    }),
  );
  assert.deepEqual(
    [similar.title, similar.size, similar.photos],
    ['Core XR7 with bar', '', []],
  );
  const { brand, model, size, year, facts } = withEntries(similar, {
    title: 'North Reach 12m kite only',
  });
  assert.deepEqual(
    [brand, model, size, year, facts],
    ['North', 'Reach', '12 m²', '2021', { barIncluded: 'no', repairs: 'none' }],
  );
});
