import { bandOf, PLACE_COLUMNS, UNITS_PER_DEGREE } from './indexFile.js';

const MAX_LABELS = 80;
// Ids follow importance, so a wide view need only read the first places.
const WIDE_VIEW_DEGREES = 4;
const PLACES_IN_WIDE_VIEWS = 15_000;

const IN_BOUNDS = `band BETWEEN :firstBand AND :lastBand AND iif(:west <= :east,
  places.lng BETWEEN :west AND :east, places.lng >= :west OR places.lng <= :east)`;

/** Finds the most important spots and towns within bounds. */
export function createLabels(db) {
  const select = condition =>
    db.prepare(`SELECT name, ${PLACE_COLUMNS} FROM places
      WHERE ${condition} AND ${IN_BOUNDS} ORDER BY +id LIMIT ${MAX_LABELS}`);
  const wide = select(`id < ${PLACES_IN_WIDE_VIEWS}`);
  const narrow = select(`kind IN ('spot', 'town')`);

  return ({ west, south, east, north }) =>
    (north - south > WIDE_VIEW_DEGREES ? wide : narrow)
      .all({
        firstBand: bandOf(south),
        lastBand: bandOf(north),
        west: west * UNITS_PER_DEGREE,
        east: east * UNITS_PER_DEGREE,
      })
      .map(({ name, lat, lng }) => ({ name, lat, lng }));
}
