import { inList, piece, trusted } from '../db/statement.js';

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

const columnsUnder = ({ west, east }) =>
  Array.from(
    {
      length: columnOf(east) - columnOf(west) + 1 + (west > east ? COLUMNS : 0),
    },
    (_, index) => (columnOf(west) + index) % COLUMNS,
  );

const rowsUnder = ({ south, north }) =>
  Array.from(
    { length: rowOf(north) - rowOf(south) + 1 },
    (_, index) => rowOf(south) + index,
  );

const tilesAt = (rows, columns) =>
  rows.flatMap(row => columns.map(column => row * COLUMNS + column));

/** The same for the tiles under some bounds, unless they are too many to list. */
export function inTilesUnder(bounds) {
  const [rows, columns] = [rowsUnder(bounds), columnsUnder(bounds)];
  return rows.length * columns.length > MOST_LISTED
    ? undefined
    : piece`s.tile ${inList(tilesAt(rows, columns))}`;
}

/** Conditions for the tiles on the `edge` of some bounds, and for the `inner` ones, which they hold whole. */
export function splitTiles(bounds) {
  const [rows, columns] = [rowsUnder(bounds), columnsUnder(bounds)];
  const endsOf = list => [list[0], list.at(-1)];
  const edge = [
    ...tilesAt(endsOf(rows), columns),
    ...tilesAt(rows, endsOf(columns)),
  ];
  return {
    edge: piece`s.tile ${inList(edge)}`,
    inner: piece`s.tile between ${(rows[0] + 1) * COLUMNS} and ${rows.at(-1) * COLUMNS - 1}
      and (s.tile + ${COLUMNS - columns[0]}) % ${trusted(COLUMNS)} between 1 and ${columns.length - 2}`,
  };
}
