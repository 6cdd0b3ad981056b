import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  fillFromTitle,
  otherSizeInTitle,
  titleWithoutSize,
} from './draftTitle.js';
import {
  draftProblems,
  hasContent,
  listingOf,
  valuesOf,
} from './draftValues.js';

const blank = valuesOf({});
const now = () => Date.UTC(2027, 0, 1);
const problemsOf = values =>
  draftProblems({ ...blank, ...values }, key => key, now);

/** Types one letter at a time, as the form sees it. */
const typeTitle = (values, text) =>
  [...text].reduce(
    (typed, _, index) =>
      fillFromTitle({ ...typed, title: text.slice(0, index + 1) }),
    values,
  );

test('a listing comes back unchanged from the form', () => {
  const listing = {
    type: 'sell',
    category: 'kite',
    subtype: 'inflatable',
    title: 'Core XR7',
    description: 'Dry',
    price: 125050,
    currency: 'EUR',
    negotiable: true,
    brand: 'Core',
    model: 'XR7',
    size: '9qm',
    year: 2021,
    condition: 'good',
    facts: { repairs: 'none' },
    photos: [{ key: 'a' }],
    location: { name: 'Tarifa', lat: 36, lng: -5.6 },
    radius: null,
  };
  assert.deepEqual(listingOf(valuesOf(listing)), listing);
});

test('an empty form has no content, and names all its problems at once', () => {
  assert.equal(hasContent({ ...blank, title: '  ', category: 'kite' }), false);
  assert.deepEqual(Object.keys(problemsOf({})).sort(), [
    'category',
    'condition',
    'location',
    'photos',
    'price',
    'title',
  ]);
});

test('an unreadable price is refused with its cause, also as a budget', () => {
  const typed = { type: 'wanted', price: '1.2.3', currency: 'EUR' };
  assert.equal(problemsOf(typed).price, 'gear.priceProblem.separators');
  assert.equal(problemsOf({ ...typed, price: '' }).price, undefined);
});

test('a year may have two digits, and anything else is told the range', () => {
  const yearOf = year => listingOf({ ...blank, year }).year;
  assert.deepEqual([' 2021', '21', '’98', ''].map(yearOf), [
    2021,
    2021,
    1998,
    null,
  ]);
  for (const year of ['new', '202', '1990', '2029']) {
    assert.equal(problemsOf({ year }).year, 'problem.year', year);
  }
});

test('the title fills empty fields, and its corrections follow', () => {
  const typed = typeTitle(blank, 'Core XR7 12qm 2021 mit Bar');
  const { category, brand, model, size, year, facts } = typed;
  assert.deepEqual(
    [category, brand, model, size, year, facts],
    ['kite', 'Core', 'XR7', '12 m²', '2021', { barIncluded: 'yes' }],
  );
  const corrected = fillFromTitle({ ...typed, title: 'Core XR7 9qm' });
  assert.deepEqual(
    [corrected.size, corrected.year, corrected.facts],
    ['9 m²', '', {}],
  );
});

test('the title never replaces what the poster entered', () => {
  const own = {
    category: 'kite',
    brand: 'Homemade',
    size: '8',
    facts: { barIncluded: 'no' },
  };
  const typed = typeTitle({ ...blank, ...own }, 'Core XR7 9qm 2021 mit Bar');
  assert.deepEqual(typed, { ...typed, ...own, year: '2021' });
  assert.equal(otherSizeInTitle(typed), '9 m²');
  assert.equal(otherSizeInTitle({ ...typed, size: '9' }), null);
});

test('another category drops the sub-type and facts that do not fit it', () => {
  const { subtype, facts } = fillFromTitle({
    ...blank,
    category: 'board',
    subtype: 'foil_kite',
    facts: { barIncluded: 'yes', repairs: 'none' },
  });
  assert.deepEqual([subtype, facts], [null, { repairs: 'none' }]);
});

for (const [category, title, size, expected] of [
  ['kite', 'Core XR7 9qm 2021', '9qm', 'Core XR7 2021'],
  ['kite', 'Duotone Evo SLS 9 m² with bar', '9', 'Duotone Evo SLS with bar'],
  ['kite', 'North Orbit 2022, 13,5m', '13.5', 'North Orbit 2022'],
  ['board', 'North Atmos 138 x 41 cm', '138', 'North Atmos'],
  ['wetsuit', 'ION Seek 5/4 MT', '5/4 MT', 'ION Seek'],
  ['accessory', 'Mystic helmet XL', 'xl', 'Mystic helmet'],
  ['kite', 'Well kept school kite', '9', 'Well kept school kite'],
]) {
  test(`"${title}" without its size`, () =>
    assert.equal(titleWithoutSize({ category, title, size }), expected));
}
