import { haversineKm, wholeKm } from '../../rules/geo.js';
import { statusAt } from '../../rules/listingStates.js';
import { PERSON_COLUMNS, presentPerson } from '../accounts/presentUser.js';
import { inList, piece, runStatement, trusted } from '../db/statement.js';
import { cardOf } from '../search/card.js';

export { postedFieldsOf } from '../search/card.js';

/** Starts a query for the rows that `presentListing` takes. */
export const selectListings = ({ db }) =>
  db
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'listings.owner_id')
    .selectAll('listings')
    .select(PERSON_COLUMNS);

/** The fields that depend on the time, the viewer or other people. */
const liveFieldsOf = (ctx, row, centre) => ({
  status: statusAt(row.status, row.expires_at, ctx.clock.now()),
  saveCount: row.save_count,
  owner: presentPerson(row),
  distanceKm:
    centre?.lat === undefined ? undefined : wholeKm(haversineKm(centre, row)),
});

/** A listing as clients get it. Only its owner gets the exact point. */
export function presentListing(ctx, row, { viewerId, centre } = {}) {
  const card = cardOf(row);
  if (viewerId === row.owner_id) {
    Object.assign(card.location, { lat: row.lat, lng: row.lng });
  }
  return { ...card, ...liveFieldsOf(ctx, row, centre) };
}

/** A page from `pageNewestFirst` as the list that clients get. */
export const presentListingPage = (ctx, { rows, nextCursor }, view) => ({
  items: rows.map(row => presentListing(ctx, row, view)),
  nextCursor,
});

const SELECT_CARDS =
  trusted(`select listings.id, search_cards.card, listings.status,
    listings.expires_at, listings.save_count, listings.lat, listings.lng, ${PERSON_COLUMNS.join(', ')}
  from search_cards
  join listings on listings.id = search_cards.id
  join users on users.id = listings.owner_id`);

/** The JSON of that same list for a page of search results, made from their stored cards. */
export async function cardPageText(ctx, { ids, nextCursor }, centre) {
  const rows =
    ids.length === 0
      ? []
      : await runStatement(
          ctx,
          piece`${SELECT_CARDS} where search_cards.id ${inList(ids)}`,
        );
  const items = [];
  for (const row of rows) {
    const live = JSON.stringify(liveFieldsOf(ctx, row, centre));
    items[ids.indexOf(row.id)] = `${row.card.slice(0, -1)},${live.slice(1)}`;
  }
  // One that was withdrawn since the search leaves a gap.
  return `{"items":[${items.filter(Boolean).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
