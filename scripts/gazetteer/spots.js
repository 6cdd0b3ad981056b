import { readdirSync } from 'node:fs';
import { haversineKm } from '../../rules/geo.js';
import { keyOf } from '../../server/places/keys.js';
import { groupBy, readRows } from './rows.js';

const FOLDER = new URL('spots/', import.meta.url);
const SAME_PLACE_KM = 12;
const NEAR_SPOT_KM = 75;
export const FARTHEST_TOWN_KM = 270;

export function readSpots() {
  return readdirSync(FOLDER)
    .filter(file => file.endsWith('.csv'))
    .sort()
    .flatMap(file => readRows(new URL(file, FOLDER), ','))
    .map(([name, kind, countryCode, lat, lng, town, ...aliases]) => ({
      name,
      kind,
      countryCode,
      lat: Number(lat),
      lng: Number(lng),
      town,
      aliases,
    }));
}

export const isCalled = (place, name) =>
  [place.name, ...place.aliases].map(keyOf).includes(keyOf(name));

const isSamePlace = (spot, town) =>
  isCalled(spot, town.name) || isCalled(town, spot.name);

/**
 * Gives each spot the region of the town it names. A town that is the spot itself
 * hands over its names, so that search lists the place once.
 */
export function mergeSpots(spots, towns) {
  const byCountry = groupBy(towns, town => town.countryCode);
  const twins = new Set();
  const nearSpots = new Set();
  const merged = spots.map(spot => {
    const around = byCountry
      .get(spot.countryCode)
      .map(town => ({ town, km: haversineKm(spot, town) }))
      .filter(({ km }) => km < FARTHEST_TOWN_KM)
      .sort((a, b) => a.km - b.km);
    const named = around.find(({ town }) => isCalled(town, spot.town));
    if (!named)
      throw new Error(`No town called "${spot.town}" lies near ${spot.name}.`);
    const own = around
      .filter(({ town, km }) => km < SAME_PLACE_KM && isSamePlace(spot, town))
      .map(({ town }) => town);
    own.forEach(town => twins.add(town));
    around
      .filter(({ km }) => km < NEAR_SPOT_KM)
      .forEach(({ town }) => nearSpots.add(town));
    return { ...spot, regionCode: named.town.regionCode, twins: own };
  });
  const bySize = towns
    .map(town => ({
      ...town,
      isTwin: twins.has(town),
      isNearSpot: nearSpots.has(town),
    }))
    .sort((a, b) => b.population - a.population);
  return [...merged, ...bySize];
}
