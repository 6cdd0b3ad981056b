import {
  DEFAULT_RADIUS_KM,
  haversineKm,
  wrapLongitude,
} from '../../rules/geo.js';
import { inList, piece, trusted } from '../db/statement.js';
import {
  cellsAround,
  closenessAt,
  HALF_WAY_ROUND_KM,
  levelFor,
  vectorOf,
} from './grid.js';
import { inTileRows, inTilesUnder } from './tiles.js';

// An area is `{vector, km, conditions}`: a circle that holds it, which picks the
// cells to read, and the conditions that say exactly what is inside. With
// `tiles`, that condition picks the index in the cells' place.

const MICRO = 1e6;
// A public point is within 1 km of the exact point, which decides the cell.
const PUBLIC_MARGIN_KM = 1.1;

export const toMicro = degrees => Math.round(degrees * MICRO);
export const microBounds = ({ west, south, east, north }) => ({
  west: toMicro(west),
  south: toMicro(south),
  east: toMicro(east),
  north: toMicro(north),
});
export const fromMicro = micro => Math.round(micro) / MICRO;

export const EVERYWHERE = { km: Infinity, conditions: [] };

/** Grows as a listing gets nearer to a vector; see `closenessAt`. */
export const closenessTo = ({ x, y, z }) =>
  piece`(s.x * ${x} + s.y * ${y} + s.z * ${z})`;

export const isWithin = (vector, km) =>
  piece`${closenessTo(vector)} >= ${closenessAt(km)}`;

export function circle(centre, km) {
  if (km >= HALF_WAY_ROUND_KM) {
    return EVERYWHERE;
  }
  const vector = vectorOf(centre);
  return { vector, km, conditions: [isWithin(vector, km)] };
}

/** The listings whose public point is in these bounds. West above east crosses 180°. */
export function box({ west, south, east, north }) {
  const crosses = west > east;
  const width = east - west + (crosses ? 360 : 0);
  const centre = {
    lat: (south + north) / 2,
    lng: wrapLongitude(west + width / 2),
  };
  // Up to half way round the world, no point of a box is further out than its corners.
  const cornerKm = Math.max(
    ...[south, north].map(lat => haversineKm(centre, { lat, lng: west })),
  );
  return {
    vector: vectorOf(centre),
    tiles: inTilesUnder(microBounds({ west, south, east, north })),
    km: width > 180 ? Infinity : cornerKm + PUBLIC_MARGIN_KM,
    conditions: [
      piece`s.public_lat between ${toMicro(south)} and ${toMicro(north)}`,
      piece`(s.public_lng >= ${toMicro(west)} ${trusted(crosses ? 'or' : 'and')} s.public_lng <= ${toMicro(east)})`,
    ],
  };
}

/** An area that is read tile after tile however large it is, so that grouping by tile needs no sort. */
export const byTiles = (area, { south = -90, north = 90 } = {}) => ({
  ...area,
  tiles: area.tiles ?? inTileRows(toMicro(south), toMicro(north)),
});

export function areaOf(query) {
  if (query.west !== undefined) {
    return box(query);
  }
  return query.lat === undefined
    ? EVERYWHERE
    : circle(query, query.radius ?? DEFAULT_RADIUS_KM);
}

/** The condition that leads to a grid index. `table` is the alias that has the level's column. */
export const inCellsOf = ({ vector, km }, level = levelFor(km), table = 's') =>
  piece`${trusted(`${table}.${level.column}`)} ${inList(cellsAround(level, vector, km))}`;
