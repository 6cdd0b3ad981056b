import { EARTH_RADIUS_KM, toUnitVector } from '../../rules/geo.js';

// Cells are cubes over the unit sphere, so poles and the antimeridian are nothing special.
const levelOf = (column, edgeKm, widestKm) => {
  const edge = edgeKm / EARTH_RADIUS_KM;
  return { column, edge, widestKm, half: Math.ceil(1 / edge) + 1 };
};

export const CELL = levelOf('cell', 24, 50);
export const REGION = levelOf('region', 128, 2000);
/** One cell that holds everything. */
export const WORLD = { column: 'world' };

export const HALF_WAY_ROUND_KM = Math.PI * EARTH_RADIUS_KM;

// Rounding must never put a point in the circle but outside its cells.
const SLACK = 1e-7;

// PostgreSQL refuses a product that underflows, so the tiniest parts become zero.
const coarsen = part => part + 2 - 2;

export function vectorOf(point) {
  const { x, y, z } = toUnitVector(point);
  return { x: coarsen(x), y: coarsen(y), z: coarsen(z) };
}

const pack = ({ half }, i, j, k) =>
  ((i + half) * 2 * half + j + half) * 2 * half + k + half;

export function cellOf(level, { x, y, z }) {
  if (level === WORLD) {
    return 0;
  }
  const step = part => Math.floor(part / level.edge);
  return pack(level, step(x), step(y), step(z));
}

export const levelFor = km =>
  [CELL, REGION].find(level => km <= level.widestKm) ?? WORLD;

/** The slices of one axis within `reach`, with their squared distances from the centre and the origin. */
function slicesAround(centre, reach, edge) {
  const slices = [];
  const last = Math.floor((centre + reach) / edge);
  for (
    let step = Math.floor((centre - reach) / edge);
    step <= last;
    step += 1
  ) {
    const low = step * edge;
    const high = low + edge;
    slices.push({
      step,
      gap: Math.max(low - centre, centre - high, 0) ** 2,
      inner: Math.max(low, -high) ** 2,
      outer: Math.max(-low, high) ** 2,
    });
  }
  return slices;
}

/** The cells that hold every point within `km` of a vector. */
export function cellsAround(level, vector, km) {
  if (level === WORLD) {
    return [0];
  }
  const { x, y, z } = vector;
  const reach = 2 * Math.sin(km / EARTH_RADIUS_KM / 2) + SLACK;
  const alongY = slicesAround(y, reach, level.edge);
  const alongZ = slicesAround(z, reach, level.edge);
  const cells = [];
  for (const i of slicesAround(x, reach, level.edge)) {
    for (const j of alongY) {
      for (const k of alongZ) {
        const isNear = i.gap + j.gap + k.gap <= reach * reach;
        const cutsSurface =
          i.inner + j.inner + k.inner <= 1 + SLACK &&
          i.outer + j.outer + k.outer >= 1 - SLACK;
        if (isNear && cutsSurface) {
          cells.push(pack(level, i.step, j.step, k.step));
        }
      }
    }
  }
  return cells;
}

/** Two unit vectors are within `km` of each other if their dot product is at least this. */
export const closenessAt = km =>
  Math.cos(km / EARTH_RADIUS_KM) - 4 * Number.EPSILON;

export const kmAt = closeness =>
  Math.acos(Math.max(-1, Math.min(1, closeness))) * EARTH_RADIUS_KM;
