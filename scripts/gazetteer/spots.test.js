import assert from 'node:assert/strict';
import { test } from 'node:test';
import { haversineKm } from '../../rules/geo.js';
import { keyOf } from '../../server/places/keys.js';
import { readTowns } from './geonames.js';
import { groupBy } from './rows.js';
import { FARTHEST_TOWN_KM, isCalled, readSpots } from './spots.js';

const NEARBY_KM = 45;
// The nearest town lies across a border.
const BORDER_SPOTS = [
  'Ada Bojana',
  'Cadzand',
  'Isla Canela',
  'Lake Geneva',
  'Lakolk',
  'Rømø',
  'Union Island',
];

const spots = readSpots();
const towns = readTowns();

const surroundings = spots.map(spot => ({
  spot,
  around: towns
    .filter(
      town =>
        Math.abs(town.lat - spot.lat) < 3 && Math.abs(town.lng - spot.lng) < 3,
    )
    .map(town => ({ town, km: haversineKm(spot, town) }))
    .sort((a, b) => a.km - b.km),
}));

const namesWhere = isWrong =>
  surroundings
    .filter(isWrong)
    .map(({ spot }) => spot.name)
    .sort();

test('the list is long, and each row is complete and its own place', () => {
  assert.ok(spots.length >= 450);
  const kinds = new Set(spots.map(spot => spot.kind));
  assert.deepEqual([...kinds].sort(), ['island', 'lake', 'spot']);
  assert.deepEqual(
    namesWhere(({ spot }) => !spot.town),
    [],
  );
  const groups = groupBy(
    spots,
    spot => `${keyOf(spot.name)} ${spot.countryCode}`,
  );
  assert.deepEqual(
    [...groups.values()].filter(group => group.length > 1),
    [],
  );
});

test("each spot's nearest town is in its country, border spots aside", () => {
  assert.deepEqual(
    namesWhere(
      ({ spot, around }) => around[0]?.town.countryCode !== spot.countryCode,
    ),
    BORDER_SPOTS,
  );
});

test('the town that a spot names is nearby or, in remote parts, the nearest', () => {
  const isMisplaced = ({ spot, around }) => {
    const named = around.find(
      ({ town }) =>
        town.countryCode === spot.countryCode && isCalled(town, spot.town),
    );
    return (
      !named || named.km > (named === around[0] ? FARTHEST_TOWN_KM : NEARBY_KM)
    );
  };
  assert.deepEqual(namesWhere(isMisplaced), []);
});
