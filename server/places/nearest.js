import {
  EARTH_RADIUS_KM,
  haversineKm,
  wrapLongitude,
} from '../../rules/geo.js';
import { bandOf, PLACE_COLUMNS, UNITS_PER_DEGREE } from './indexFile.js';

const FIRST_RADIUS_KM = 5;
// From mid-ocean, a longer step would sweep in half a continent's towns.
const MAX_STEP_KM = 200;
const RADIANS = Math.PI / 180;

/** The bands and the one or two longitude ranges that hold a circle. */
function boundsOf({ lat, lng }, km) {
  const angle = km / EARTH_RADIUS_KM;
  const [south, north] = [lat - angle / RADIANS, lat + angle / RADIANS];
  const first = bandOf(Math.max(south, -90));
  const count = bandOf(Math.min(north, 90)) - first + 1;
  const bands = Array.from({ length: count }, (_, index) => first + index);
  if (south <= -90 || north >= 90) return { bands, ranges: [[-180, 180]] };

  const width = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  const [west, east] = [lng - width, lng + width].map(wrapLongitude);
  const ranges =
    west <= east
      ? [[west, east]]
      : [
          [west, 180],
          [-180, east],
        ];
  return { bands, ranges };
}

export function createNearest(db) {
  const inBox = db.prepare(`
    SELECT ${PLACE_COLUMNS} FROM places
    WHERE kind = ? AND band IN (SELECT value FROM json_each(?))
      AND places.lng BETWEEN ? * ${UNITS_PER_DEGREE} AND ? * ${UNITS_PER_DEGREE}`);

  function nearestWithin(kind, point, radiusKm) {
    const { bands, ranges } = boundsOf(point, radiusKm);
    let best = null;
    for (const range of ranges) {
      for (const place of inBox.all(kind, JSON.stringify(bands), ...range)) {
        const km = haversineKm(point, place);
        if (km <= (best?.km ?? radiusKm)) best = { ...place, km };
      }
    }
    return best;
  }

  function nearestAnywhere(kind, point) {
    if (!(Math.abs(point.lat) <= 90 && Number.isFinite(point.lng))) {
      throw new RangeError(`${point.lat}, ${point.lng} is not a position.`);
    }
    for (let km = FIRST_RADIUS_KM; ; km += Math.min(km, MAX_STEP_KM)) {
      const place = nearestWithin(kind, point, km);
      if (place) return place;
    }
  }

  return { nearestWithin, nearestAnywhere };
}
