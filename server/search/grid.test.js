import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { haversineKm, travel } from '../../rules/geo.js';
import { startServer } from '../testing/harness.js';
import { NO_LIMITS } from '../testing/searchMarket.js';
import { cellOf, cellsAround, levelFor, vectorOf } from './grid.js';

const AWKWARD_POINTS = [
  { lat: 90, lng: 0 },
  { lat: -90, lng: 77 },
  { lat: 89.95, lng: -120 },
  { lat: 0, lng: 180 },
  { lat: 65, lng: -180 },
  { lat: 0, lng: 0 },
  { lat: 1e-300, lng: 90 },
];
const between = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map(n => n / 1e4);
const anyPoint = fc.oneof(
  fc.constantFrom(...AWKWARD_POINTS),
  fc.record({ lat: between(-90, 90), lng: between(-180, 180) }),
);

test('the cells around a centre hold every point of its circle', () => {
  fc.assert(
    fc.property(
      anyPoint,
      fc.constantFrom(0.5, 10, 50, 100, 250, 1500),
      between(0, 1),
      between(0, 360),
      (centre, km, share, bearing) => {
        const level = levelFor(km);
        const point = travel(centre, km * 0.999 * share ** 0.2, bearing);
        assert.ok(
          cellsAround(level, vectorOf(centre), km).includes(
            cellOf(level, vectorOf(point)),
          ),
        );
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('a radius search equals the haversine formula, at the poles and across 180° too', async t => {
  const server = await startServer(NO_LIMITS);
  t.after(() => server.close());
  const seller = await server.signUp();
  const nearby = fc
    .tuple(fc.constantFrom(...AWKWARD_POINTS), between(0, 17), between(0, 360))
    .map(([centre, root, bearing]) => travel(centre, root ** 2, bearing));
  const points = [
    ...AWKWARD_POINTS,
    ...fc.sample(nearby, { seed: 2, numRuns: 150 }),
  ];
  const listings = [];
  for (const point of points) {
    listings.push(
      await seller.publish({ location: { name: 'Far out', ...point } }),
    );
  }
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(nearby, anyPoint),
      between(1, 250),
      async (centre, radius) => {
        const found = await server.visitor.getAll('/listings', {
          ...centre,
          radius,
        });
        const within = listings.filter(
          ({ location }) => haversineKm(centre, location) <= radius,
        );
        assert.deepEqual(
          found.map(({ id }) => id).sort(),
          within.map(({ id }) => id).sort(),
        );
      },
    ),
    { seed: 3, numRuns: 100 },
  );
});
