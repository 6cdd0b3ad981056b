import { readdirSync } from 'node:fs';
import { haversineKm } from '../../rules/geo.js';
import { keyOf } from '../../server/places/keys.js';
import { groupBy, readRows } from './rows.js';

const FOLDER = new URL('spots/', import.meta.url);
const SAME_PLACE_KM = 12;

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

function isSamePlace(spot, town) {
  const has = (place, name) =>
    [place.name, ...place.aliases].map(keyOf).includes(keyOf(name));
  return has(spot, town.name) || has(town, spot.name);
}

/**
 * Gives each spot the region of its nearest town. A town that is the spot itself
 * hands over its names, so that search lists the place once.
 */
export function mergeSpots(spots, towns) {
  const byCountry = groupBy(towns, town => town.countryCode);
  const twins = new Set();
  const merged = spots.map(spot => {
    const around = byCountry
      .get(spot.countryCode)
      .map(town => ({ town, km: haversineKm(spot, town) }));
    const nearest = around.reduce((a, b) => (b.km < a.km ? b : a)).town;
    const own = around
      .filter(({ town, km }) => km < SAME_PLACE_KM && isSamePlace(spot, town))
      .map(({ town }) => town);
    own.forEach(town => twins.add(town));
    return { ...spot, regionCode: nearest.regionCode, twins: own };
  });
  const bySize = towns
    .map(town => (twins.has(town) ? { ...town, isTwin: true } : town))
    .sort((a, b) => b.population - a.population);
  return [...merged, ...bySize];
}
