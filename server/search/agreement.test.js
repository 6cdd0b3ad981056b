import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import fc from 'fast-check';
import { CHOICES, FACETS, SORTS } from '../../rules/filters.js';
import { RADII_KM } from '../../rules/geo.js';
import { DAY, HOUR } from '../../rules/limits.js';
import { startServer } from '../testing/harness.js';
import {
  anyBounds,
  anyCircle,
  anyFilters,
  anyListing,
  NO_LIMITS,
  plainSearch,
} from '../testing/searchMarket.js';

const LISTING_COUNT = 480;

let server, viewer, sellers;
/** Each listing as its owner last got it, with that owner's client. */
const posted = new Map();
const hiddenOwners = new Set();

const remember = (seller, listing) =>
  posted.set(listing.id, { ...listing, seller });

const expected = (query, listings) =>
  plainSearch(
    listings ??
      [...posted.values()]
        .map(listing => ({ ...listing, owner: listing.seller.user }))
        .filter(
          ({ status, expiresAt, seller }) =>
            status === 'active' &&
            Date.parse(expiresAt) > server.clock.now() &&
            !hiddenOwners.has(seller),
        ),
    query,
    server.ctx.rates,
  );

const idsOf = listings => listings.map(listing => listing.id);

before(async () => {
  server = await startServer(NO_LIMITS);
  server.clock.hold();
  viewer = await server.signUp();
  const homeSpot = { name: 'Tarifa', lat: 36, lng: -5.6 };
  sellers = [];
  for (const kind of [
    'rider',
    'rider',
    'school',
    'shop',
    'rider',
    'rider',
    'shop',
    'rider',
  ]) {
    sellers.push(await server.signUp({ kind, homeSpot }));
  }
  const listings = fc.sample(anyListing, {
    seed: 1,
    numRuns: LISTING_COUNT,
    unbiased: true,
  });
  for (const [index, listing] of listings.entries()) {
    const seller = sellers[index % sellers.length];
    remember(seller, await seller.publish(listing));
    // Three in a row share their time.
    server.clock.advance(index % 3 === 0 ? 6 * HOUR : 0);
  }
});
after(() => server.close());

const anyArea = fc.oneof(anyCircle, anyCircle, anyBounds, fc.constant({}));

function testAgreement(seed) {
  const holds = (numRuns, ...property) =>
    fc.assert(fc.asyncProperty(...property), {
      seed,
      numRuns,
      unbiased: true,
      endOnFailure: true,
    });

  test('pages hold what a plain filter gives', () =>
    holds(
      60,
      anyFilters,
      anyArea,
      anyCircle,
      fc.constantFrom(...SORTS),
      async (filters, area, circle, sort) => {
        const query = {
          ...(sort === 'distance' && circle),
          ...filters,
          ...area,
          sort,
        };
        assert.deepEqual(
          idsOf(await viewer.getAll('/listings', query)),
          idsOf(expected(query)),
        );
      },
    ));

  test('each count is what choosing its value shows', () =>
    holds(
      15,
      anyFilters,
      anyArea,
      fc.constantFrom(...FACETS),
      async (filters, area, only) => {
        const query = { ...filters, ...area };
        const facets = await viewer.get('/listings/facets', query);
        assert.equal(facets.total, expected(query).length);
        for (const facet of FACETS) {
          const others = expected({ ...query, [facet]: undefined });
          for (const value of CHOICES[facet] ?? Object.keys(facets[facet])) {
            const chosen = facet === 'yearMin' ? Number(value) : [value];
            assert.equal(
              facets[facet][value] ?? 0,
              expected({ [facet]: chosen }, others).length,
              `${facet} ${value}`,
            );
          }
        }
        assert.deepEqual(
          await viewer.get('/listings/facets', { ...query, only }),
          { total: facets.total, [only]: facets[only] },
        );
        assert.deepEqual(
          await viewer.get('/listings/facets', { ...query, only: 'total' }),
          { total: facets.total },
        );
      },
    ));

  test('pins count the listings in view, at their public points', () =>
    holds(
      30,
      fc.oneof(anyFilters, fc.constant({})),
      anyBounds,
      async (filters, bounds) => {
        const inView = expected({ ...filters, ...bounds });
        const { pins } = await viewer.get('/listings/map', {
          ...filters,
          ...bounds,
        });
        assert.ok(pins.length <= 300);
        assert.equal(
          pins.reduce((sum, pin) => sum + pin.count, 0),
          inView.length,
        );
        for (const pin of pins) {
          if (pin.count > 1) {
            assert.equal(
              expected({ ...filters, ...pin.bounds }).length,
              pin.count,
            );
          } else {
            const { location, price } = inView.find(({ id }) => id === pin.id);
            assert.deepEqual(
              [pin.lat, pin.lng, pin.price],
              [location.publicLat, location.publicLng, price],
            );
          }
        }
      },
    ));

  test('the counts by radius agree too', () =>
    holds(10, anyFilters, anyCircle, async (filters, circle) => {
      const query = { ...filters, ...circle };
      const { byRadius } = await viewer.get('/listings/nearby', query);
      const counts = RADII_KM.map(radius => [
        radius,
        expected({ ...query, radius }).length,
      ]);
      assert.deepEqual(byRadius, Object.fromEntries(counts));
    }));
}

describe('as posted', () => testAgreement(1));

describe('after edits, pauses, sales, deletions and blocks', () => {
  before(async () => {
    const edits = fc.sample(anyListing, {
      seed: 2,
      numRuns: 40,
      unbiased: true,
    });
    const all = [...posted.values()];
    for (const [
      index,
      { location, price, brand, description },
    ] of edits.entries()) {
      const { id, seller } = all[index * 11];
      const changes = [
        { location, description },
        { price: price ?? 500, brand: brand ?? null },
        { status: 'paused' },
        { status: 'sold' },
      ][index % 4];
      remember(seller, await seller.patch(`/listings/${id}`, changes));
    }
    await all[1].seller.delete(`/listings/${all[1].id}`);
    posted.delete(all[1].id);
    sellers[0].user = await sellers[0].patch('/me', { kind: 'school' });
    await viewer.put(`/blocks/${sellers[1].id}`);
    await sellers[2].put(`/blocks/${viewer.id}`);
    hiddenOwners.add(sellers[1]).add(sellers[2]);
  });
  testAgreement(2);

  test('the world map is still crowded enough for clusters', async () => {
    const { pins } = await viewer.get('/listings/map', {
      west: -180,
      south: -90,
      east: 180,
      north: 90,
    });
    assert.ok(pins.some(pin => pin.count > 1));
  });
});

describe('after the oldest expired and an owner left', () => {
  before(async () => {
    await sellers[3].delete('/me');
    hiddenOwners.add(sellers[3]);
    server.clock.advance(22 * DAY);
  });
  testAgreement(3);
});
