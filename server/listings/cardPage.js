import { LRUCache } from 'lru-cache';
import { PERSON_COLUMNS, presentPerson } from '../accounts/presentUser.js';
import { isPostgres } from '../db/connect.js';
import { inList, piece, runStatement, trusted } from '../db/statement.js';
import { cardText } from '../search/card.js';
import { distanceKmOf } from './presentListing.js';

const PERSON_SOURCES = PERSON_COLUMNS.map(column => column.split(' ')[0]);
const PERSON_NAMES = PERSON_COLUMNS.map(column => column.split(/[ .]/).at(-1));

// Each column costs more to hand over than to find, so the owner's come as one JSON array.
const selectCards = person =>
  trusted(`select listings.id, card, save_count, lat, lng, ${person} as person
    from search_cards
    join listings on listings.id = search_cards.id
    join users on users.id = listings.owner_id`);
const ON_SQLITE = selectCards(`json_array(${PERSON_SOURCES})`);
const ON_POSTGRES = selectCards(`json_build_array(${PERSON_SOURCES})::text`);

// The key is the owner's current columns, so an entry cannot go stale.
const ownerTexts = new LRUCache({
  max: 30_000,
  memoMethod(columns) {
    const row = {};
    JSON.parse(columns).forEach((value, index) => {
      row[PERSON_NAMES[index]] = value;
    });
    return cardText(presentPerson(row));
  },
});

function itemText(row, centre) {
  const km = distanceKmOf(row, centre);
  const distance = km === undefined ? '' : `,"distanceKm":${km}`;
  return `${row.card.slice(0, -1)},"status":"active","saveCount":${row.save_count},"owner":${ownerTexts.memo(row.person)}${distance}}`;
}

/** The JSON that `presentListingPage` would give for a page of search results, made from their stored cards. */
export async function cardPageText(ctx, { ids, nextCursor }, centre) {
  const select = isPostgres(ctx.db) ? ON_POSTGRES : ON_SQLITE;
  const rows =
    ids.length === 0
      ? []
      : await runStatement(
          ctx,
          piece`${select} where search_cards.id ${inList(ids)}`,
        );
  const items = [];
  for (const row of rows) {
    items[ids.indexOf(row.id)] = itemText(row, centre);
  }
  // One that was withdrawn since the search leaves a gap.
  return `{"items":[${items.filter(Boolean).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
