export const EARTH_RADIUS_KM = 6371;
export const RADII_KM = [10, 25, 50, 100, 250];
export const DEFAULT_RADIUS_KM = 50;
export const MAX_RADIUS_KM = RADII_KM.at(-1);
export const DEFAULT_WANTED_RADIUS_KM = 100;
export const KM_PER_MILE = 1.609344;

const PUBLIC_OFFSET_KM = 1;
const GRID_KM = 1;
const RADIANS = Math.PI / 180;

const toMicrodegree = degrees => Math.round(degrees * 1e6) / 1e6;

export const wrapLongitude = lng => ((((lng + 180) % 360) + 360) % 360) - 180;

export function haversineKm(from, to) {
  const half =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(half)));
}

/** The only distance that clients get: whole kilometres, 0 for under 1 km. */
export const wholeKm = km => (km < 1 ? 0 : Math.round(km));

export function toUnitVector({ lat, lng }) {
  const cosLat = Math.cos(lat * RADIANS);
  return {
    x: cosLat * Math.cos(lng * RADIANS),
    y: cosLat * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

/** The point `km` from `start`, on a bearing in degrees from north. */
export function travel(start, km, bearing) {
  const { x, y, z } = toUnitVector(start);
  const [lat, lng] = [start.lat * RADIANS, start.lng * RADIANS];
  const angle = km / EARTH_RADIUS_KM;
  const stay = Math.cos(angle);
  const north = Math.sin(angle) * Math.cos(bearing * RADIANS);
  const east = Math.sin(angle) * Math.sin(bearing * RADIANS);
  const toX = x * stay - north * z * Math.cos(lng) - east * Math.sin(lng);
  const toY = y * stay - north * z * Math.sin(lng) + east * Math.cos(lng);
  const toZ = z * stay + north * Math.cos(lat);
  return {
    lat: toMicrodegree(Math.atan2(toZ, Math.hypot(toX, toY)) / RADIANS),
    lng: toMicrodegree(Math.atan2(toY, toX) / RADIANS),
  };
}

/** A point drawn evenly from the disc of 1 km around `exact`. */
export function drawPublicPoint(exact, random) {
  // The last metres are left free for rounding.
  const km = (PUBLIC_OFFSET_KM - 0.005) * Math.sqrt(random());
  return travel(exact, km, random() * 360);
}

/**
 * Moves a position to the middle of its 1 km cell. Many rounded distances
 * locate a point within metres, so a rider's true position is never stored.
 */
export function snapToGrid({ lat, lng }) {
  const circumference = 2 * Math.PI * EARTH_RADIUS_KM;
  const middle = (degrees, span, cells) => {
    const step = span / cells;
    const cell = Math.min(cells - 1, Math.floor((degrees + span / 2) / step));
    return toMicrodegree((cell + 0.5) * step - span / 2);
  };
  const rowLat = middle(lat, 180, Math.round(circumference / 2 / GRID_KM));
  const columns = Math.ceil(
    (circumference * Math.cos(rowLat * RADIANS)) / GRID_KM,
  );
  return { lat: rowLat, lng: middle(wrapLongitude(lng), 360, columns) };
}
