import fc from 'fast-check';
import { clusterPins, openGroup, withoutOverlaps } from './clusterPins';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const degrees = limit =>
  fc.integer({ min: -limit * 1e3, max: limit * 1e3 }).map(n => n / 1e3);
const anyPin = fc.record({
  lat: degrees(80),
  lng: degrees(179),
  count: fc.integer({ min: 1, max: 5000 }),
});
const totalOf = items => items.reduce((sum, { count }) => sum + count, 0);
const groupAt = (pins, zoom) => clusterPins(pins)({ ...WORLD, zoom })[0];

test('groups add up to the pins’ counts at any zoom', () => {
  fc.assert(
    fc.property(
      fc.array(anyPin, { maxLength: 80 }),
      fc.nat(17),
      (pins, zoom) => {
        expect(totalOf(clusterPins(pins)({ ...WORLD, zoom }))).toBe(
          totalOf(pins),
        );
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

test('a tap zooms far enough to split a group, unless no zoom can', () => {
  const pin = (id, lng) => ({ id, lat: 36, lng, count: 1 });
  const apart = [pin('1', -5.6), pin('2', -5.601)];
  const { camera } = openGroup(groupAt(apart, 6), 6);
  expect(clusterPins(apart)({ ...WORLD, zoom: camera.zoom })).toHaveLength(2);

  const together = [pin('1', -5.6), pin('2', -5.60001)];
  expect(openGroup(groupAt(together, 6), 6)).toEqual({
    bounds: { west: -5.60001, south: 36, east: -5.6, north: 36 },
  });
});

test('a group of the server’s zooms in, until the map is fully zoomed in', () => {
  const bounds = { west: 3, south: 42, east: 3, north: 42 };
  const group = groupAt([{ lat: 42, lng: 3, count: 400, bounds }], 4);
  expect(openGroup(group, 4)).toMatchObject({
    camera: { zoom: 17 },
  });
  expect(openGroup(group, 17)).toEqual({ bounds });
});

test('wide markers side by side become one, and narrow ones stay apart', () => {
  // At zoom 10 these are 87 points apart.
  const pins = [
    { id: '1', lat: 0, lng: 0.03, count: 1 },
    { id: '2', lat: 0, lng: -0.03, count: 1 },
  ];
  const groups = clusterPins(pins)({ ...WORLD, zoom: 10 });
  expect(withoutOverlaps(groups, 10, () => 50)).toHaveLength(2);
  expect(withoutOverlaps(groups, 10, () => 120)).toMatchObject([{ count: 2 }]);
});
