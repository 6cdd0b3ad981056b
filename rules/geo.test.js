import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  drawPublicPoint,
  haversineKm,
  snapToGrid,
  travel,
  wholeKm,
} from './geo.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const evenly = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map(value => value / 1e5);
const points = fc.record({
  lat: fc.oneof(
    evenly(-90, 90),
    between(89.9, 90),
    between(-90, -89.9),
    fc.constant(70),
  ),
  lng: fc.oneof(
    evenly(-180, 180),
    between(179.99, 180),
    between(-180, -179.99),
  ),
});
const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 11, numRuns: 10_000 });
const isPosition = ({ lat, lng }) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

test('haversine gives known distances', () => {
  assert.equal(
    Math.round(
      haversineKm(
        { lat: 51.5074, lng: -0.1278 },
        { lat: 48.8566, lng: 2.3522 },
      ),
    ),
    344,
  );
  assert.equal(
    Math.round(haversineKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })),
    111,
  );
  assert.deepEqual([0, 0.99, 1, 39.6].map(wholeKm), [0, 0, 1, 40]);
});

test('a public point is always a position within 1 km', () => {
  check(points, evenly(0, 1), evenly(0, 1), (exact, ...draws) => {
    const point = drawPublicPoint(exact, () => draws.pop());
    return isPosition(point) && haversineKm(exact, point) <= 1;
  });
});

test('travel covers the distance asked for', () => {
  check(
    points,
    evenly(0, 300),
    evenly(0, 360),
    (start, km, bearing) =>
      Math.abs(haversineKm(start, travel(start, km, bearing)) - km) < 0.001,
  );
});

test('snapping stays within the cell and is stable', () => {
  check(points, point => {
    const snapped = snapToGrid(point);
    assert.ok(isPosition(snapped) && haversineKm(point, snapped) < 0.9);
    assert.deepEqual(snapToGrid(snapped), snapped);
  });
});

test('positions in one cell cannot be told apart after snapping', () => {
  const middle = snapToGrid({ lat: 36.0139, lng: -5.607 });
  for (const bearing of [0, 90, 180, 270]) {
    assert.deepEqual(snapToGrid(travel(middle, 0.45, bearing)), middle);
  }
});
