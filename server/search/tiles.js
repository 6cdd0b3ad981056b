import { inList, piece } from '../db/statement.js';

// Tiles are squares of latitude and longitude, in millionths of a degree, over
// public points. Their sides are powers of two, so each map cluster is made of whole tiles.

export const TILE_BITS = 18;
export const SOUTH_POLE = -90e6;
export const DATE_LINE = -180e6;

const COLUMNS = ((-2 * DATE_LINE) >> TILE_BITS) + 1;
const MOST_LISTED = 3000;

const rowOf = lat => (lat - SOUTH_POLE) >> TILE_BITS;
const columnOf = lng => (lng - DATE_LINE) >> TILE_BITS;

export const tileOf = (lat, lng) => rowOf(lat) * COLUMNS + columnOf(lng);

/** A condition that leads to the tile index, for all tiles between two latitudes. */
export const inTileRows = (south, north) =>
  piece`s.tile between ${rowOf(south) * COLUMNS} and ${(rowOf(north) + 1) * COLUMNS - 1}`;

/** The same for the tiles under some bounds, unless they are too many to list. */
export function inTilesUnder({ west, south, east, north }) {
  const first = columnOf(west);
  const width = columnOf(east) - first + 1 + (west > east ? COLUMNS : 0);
  const height = rowOf(north) - rowOf(south) + 1;
  if (width * height > MOST_LISTED) {
    return undefined;
  }
  const tiles = Array.from(
    { length: width * height },
    (_, index) =>
      (rowOf(south) + Math.floor(index / width)) * COLUMNS +
      ((first + (index % width)) % COLUMNS),
  );
  return piece`s.tile ${inList(tiles)}`;
}
