import fc from 'fast-check';
import { CHOICES } from '../../rules/filters.js';
import { brandKey, modelKey } from '../../rules/gear/brandLookup.js';
import {
  CATALOGUE,
  CATEGORIES,
  CONDITIONS,
  FACTS,
} from '../../rules/gear/catalogue.js';
import { readSize } from '../../rules/gear/readSize.js';
import { haversineKm, travel } from '../../rules/geo.js';
import { toEuroCents } from '../../rules/money/convert.js';

// Random listings and queries, and the plain filter that search must agree with.

export const NO_LIMITS = {
  MAX_POSTS_PER_DAY: '10000',
  MAX_ACTIVE_LISTINGS: '10000',
};

const CENTRES = [
  { lat: 36.0139, lng: -5.607 },
  { lat: -16.8, lng: 180 },
  { lat: 90, lng: 0 },
];
const BRANDS = ['Duotone', 'DUOTONE', 'F-One', 'fone', 'Garage Made'];
const MODELS = ['Bandit', 'bandit', 'Proto 7'];
const WORDS = ['crispy', 'rinsed', 'travelled'];
const SIZES = ['9 m²', '12', '4,5m', '138x41', '52cm', 'M', '1500cm2', 'big'];
const CURRENCIES = ['EUR', 'USD', 'JPY'];
const PRICES = [100, 20000, 45000, 45001, 60000];

const anyOf = values => fc.constantFrom(...values);
const maybe = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 4 });

// Only listings at the very same point are equally far from a centre.
const pointNear = fc
  .tuple(
    anyOf(CENTRES),
    anyOf([0, 3, 9, 24, 40, 90, 240, 300]),
    fc.noBias(fc.nat(35_999)),
  )
  .map(([centre, km, turn]) =>
    travel(centre, km * (1 + turn / 400_009), turn / 100),
  );

export const anyListing = anyOf(
  CATEGORIES.flatMap(name => (name === 'kite' ? [name, name, name] : name)),
)
  .chain(category =>
    fc.record({
      type: anyOf(['sell', 'sell', 'wanted']),
      category: fc.constant(category),
      subtype: maybe(anyOf(CATALOGUE[category].subtypes)),
      title: fc.constant('Offered today'),
      description: fc.subarray(WORDS).map(words => words.join(', ')),
      price: anyOf(PRICES),
      hasBudget: fc.boolean(),
      currency: anyOf(CURRENCIES),
      brand: maybe(anyOf(BRANDS)),
      model: maybe(anyOf(MODELS)),
      size: maybe(anyOf(SIZES)),
      year: maybe(anyOf([1995, 2021, 2022, 2024])),
      condition: anyOf(CONDITIONS),
      facts: fc.record(
        Object.fromEntries(
          CATALOGUE[category].facts.map(name => [
            name,
            maybe(anyOf(FACTS[name])),
          ]),
        ),
      ),
      location: pointNear.map(point => ({ name: 'Somewhere', ...point })),
    }),
  )
  .map(({ hasBudget, ...listing }) =>
    listing.type === 'wanted' && !hasBudget
      ? { ...listing, price: null }
      : listing,
  );

const someOf = values =>
  fc.subarray(values, { minLength: 1, maxLength: Math.min(values.length, 12) });

const anyFilter = fc.oneof(
  ...Object.entries({
    ...Object.fromEntries(
      Object.entries(CHOICES).map(([name, values]) => [name, someOf(values)]),
    ),
    q: someOf([...WORDS, 'offer']).map(words => words.join(' ')),
    brand: someOf(BRANDS),
    model: someOf(MODELS),
    sizeMin: anyOf([4.5, 9]),
    sizeMax: anyOf([9, 138]),
    yearMin: anyOf([0, 1995, 2022, 2030]),
    priceMin: anyOf([0, 20000, 45000]),
    priceMax: anyOf([45000, 60000]),
  }).map(([name, values]) => fc.record({ [name]: values })),
);

export const anyFilters = fc
  .tuple(fc.array(anyFilter, { maxLength: 3 }), anyOf(CURRENCIES))
  .map(([filters, currency]) => Object.assign({ currency }, ...filters));

export const anyCircle = fc
  .tuple(pointNear, anyOf([10, 25, 50, 100, 250]))
  .map(([centre, radius]) => ({ ...centre, radius }));

export const anyBounds = anyOf([
  { west: -180, south: -90, east: 180, north: 90 },
  { west: 179, south: -18, east: -179, north: -15 },
  { west: -5.7, south: 35.9, east: -5.5, north: 36.1 },
  { west: -20, south: 20, east: 10, north: 50 },
  { west: -100, south: 88, east: 60, north: 90 },
  { west: 10, south: -30, east: -5.6, north: 89.9 },
]);

const sizeOf = ({ category, size }) => readSize(category, size);

/** A listing's value for a choice. `listing` is as its owner gets it. */
function choiceOf(listing, name) {
  if (name === 'sizeBand') {
    return sizeOf(listing)?.band;
  }
  return name === 'sellerKind'
    ? listing.owner.kind
    : (listing[name] ?? listing.facts[name]);
}

function isInBounds(
  { publicLat: lat, publicLng: lng },
  { west, south, east, north },
) {
  const isBetween =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isBetween && lat >= south && lat <= north;
}

function testsFor(query, rates) {
  const priceOf = ({ price, currency }) =>
    price === null ? NaN : toEuroCents(price, currency, rates);
  const limit = price => priceOf({ price, currency: query.currency });
  const isNamed = (name, keyOf) => listing =>
    query[name].map(keyOf).includes(keyOf(listing[name]));
  const tests = {
    west: ({ location }) => isInBounds(location, query),
    lat: ({ location }) =>
      'west' in query || haversineKm(query, location) <= query.radius,
    ...Object.fromEntries(
      Object.keys(CHOICES).map(name => [
        name,
        listing => query[name].includes(choiceOf(listing, name)),
      ]),
    ),
    q: ({ description }) =>
      query.q.split(' ').every(word => `offered ${description}`.includes(word)),
    brand: isNamed('brand', brandKey),
    model: isNamed('model', modelKey),
    sizeMin: listing => (sizeOf(listing)?.main ?? NaN) >= query.sizeMin,
    sizeMax: listing => (sizeOf(listing)?.main ?? NaN) <= query.sizeMax,
    yearMin: ({ year }) => (year ?? NaN) >= query.yearMin,
    priceMin: listing => priceOf(listing) >= limit(query.priceMin),
    priceMax: listing => priceOf(listing) <= limit(query.priceMax),
  };
  return Object.keys(tests)
    .filter(name => query[name] !== undefined)
    .map(name => tests[name]);
}

/** What a query should show of `listings`, in order. */
export function plainSearch(listings, query, rates) {
  const rankOf = {
    newest: ({ publishedAt, id }) => [-Date.parse(publishedAt), -id],
    price: ({ price, currency, id }) => [
      price === null ? Number.MAX_VALUE : toEuroCents(price, currency, rates),
      +id,
    ],
    distance: ({ location, id }) => [haversineKm(query, location), -id],
  }[query.sort ?? 'newest'];
  const tests = testsFor(query, rates);
  return listings
    .filter(listing => tests.every(test => test(listing)))
    .map(listing => ({ listing, rank: rankOf(listing) }))
    .sort((a, b) => a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1])
    .map(({ listing }) => listing);
}
