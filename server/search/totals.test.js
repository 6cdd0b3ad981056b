import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { wrapLongitude } from '../../rules/geo.js';
import { DAY, HOUR } from '../../rules/limits.js';
import { countRows } from '../db/values.js';
import { startServer } from '../testing/harness.js';
import { NO_LIMITS, plainSearch } from '../testing/searchMarket.js';

// Enough kites around the date line that wide views of them are clustered.
const LISTING_COUNT = 460;
const degrees = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map(milli => milli / 1000);
const eastOf180 = (min, max) =>
  degrees(min, max).map(offset =>
    Number(wrapLongitude(180 + offset).toFixed(3)),
  );
const draw = (arbitrary, numRuns, seed) =>
  fc.sample(arbitrary, { numRuns, seed, unbiased: true });

const placesOf = (count, seed) =>
  draw(
    fc.record({ lat: degrees(-18, -15), lng: eastOf180(-2, 2) }),
    count,
    seed,
  ).map(point => ({ name: 'Lagoon', ...point }));
const VIEWS = draw(
  fc.record({
    west: fc.oneof(eastOf180(-2.5, -1.8), eastOf180(-90, -2)),
    east: fc.oneof(eastOf180(1.8, 2.5), eastOf180(2, 90)),
    south: degrees(-18.5, -17.9),
    north: degrees(-15.1, 40),
  }),
  12,
  3,
).concat({ west: -180, south: -90, east: 180, north: 90 });

let server, viewer, seller, blocked;
const listings = new Map();
const keep = listing => listings.set(listing.id, listing);

const expected = query =>
  plainSearch(
    [...listings.values()].filter(
      ({ status, expiresAt, ownerId }) =>
        status === 'active' &&
        Date.parse(expiresAt) > server.clock.now() &&
        ownerId !== blocked.id,
    ),
    query,
    server.ctx.rates,
  );

async function assertTotalsAgree() {
  let clusters = 0;
  for (const filters of [{}, { category: ['kite'], type: ['wanted'] }]) {
    for (const view of VIEWS) {
      const { pins } = await viewer.get('/listings/map', {
        ...filters,
        ...view,
      });
      assert.equal(
        pins.reduce((sum, pin) => sum + pin.count, 0),
        expected({ ...filters, ...view }).length,
      );
      for (const { id, lat, lng, count, bounds } of pins) {
        if (count > 1) {
          clusters += 1;
          assert.equal(expected({ ...filters, ...bounds }).length, count);
          assert.ok(
            bounds.west <= lng && lng <= bounds.east && bounds.east <= 180,
          );
        } else {
          assert.equal(listings.get(id).location.publicLat, lat);
        }
      }
    }
    const { total, category } = await viewer.get('/listings/facets', {
      ...filters,
      only: ['category', 'type'],
    });
    assert.equal(total, expected(filters).length);
    assert.equal(category.board, expected({ category: ['board'] }).length);
  }
  assert.ok(clusters > VIEWS.length);
}

before(async () => {
  server = await startServer(NO_LIMITS);
  server.clock.hold();
  [viewer, seller, blocked] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  for (const [index, location] of placesOf(LISTING_COUNT, 1).entries()) {
    const owner = index % 23 === 5 ? blocked : seller;
    const category = index % 17 === 0 ? 'board' : 'kite';
    keep(
      await owner.publish({ type: 'wanted', category, location, photos: [] }),
    );
    server.clock.advance(index === 20 ? 2 * DAY : 0);
  }
  await viewer.put(`/blocks/${blocked.id}`);
});
after(() => server.close());

test(
  'wide views and worldwide counts leave out a blocked seller',
  assertTotalsAgree,
);

test('they follow moves, pauses and expiry before the sweep', async () => {
  const own = [...listings.values()].filter(
    ({ ownerId }) => ownerId === seller.id,
  );
  for (const location of placesOf(20, 2)) {
    keep(await seller.patch(`/listings/${own.pop().id}`, { location }));
    keep(await seller.patch(`/listings/${own.pop().id}`, { status: 'paused' }));
  }
  server.clock.advance(58 * DAY + HOUR);
  await assertTotalsAgree();
});

test('folding the totals leaves fewer rows and the same answers', async () => {
  const rowCount = () => countRows(server.ctx.db.selectFrom('search_totals'));
  await server.runJobs();
  server.clock.advance(HOUR);
  await server.runJobs();
  assert.ok((await rowCount()) < LISTING_COUNT);
  await assertTotalsAgree();
});
