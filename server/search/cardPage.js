import { PAGE_SIZE } from '../../rules/limits.js';
import { piece, trusted } from '../db/statement.js';
import { distanceKmOf } from './card.js';
import { cursorAt } from './cursors.js';

/**
 * The SQL for the first `count` rows of `found`, a query of `key` and `id`, each with its
 * stored card. SQLite would plan anew for each limit that is a bare parameter.
 */
export const withCards = (found, order, count) =>
  piece`select found.key, found.id, card, lat, lng
    from (${found} order by ${order} limit ${trusted(PAGE_SIZE + 1)}) found
    cross join search_cards where search_cards.id = found.id
    order by ${order} limit ${count} + 0`;

function itemText(row, centre) {
  const km = distanceKmOf(row, centre);
  return km === undefined
    ? row.card
    : `${row.card.slice(0, -1)},"distanceKm":${km}}`;
}

/** The JSON of a list, from up to PAGE_SIZE + 1 such rows for a query as `listQuery` gives it. */
export function cardPageText(ctx, rows, query) {
  const items = rows.slice(0, PAGE_SIZE).map(row => itemText(row, query));
  const nextCursor =
    rows.length > PAGE_SIZE
      ? cursorAt(ctx, query.sort, rows[PAGE_SIZE - 1])
      : null;
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
