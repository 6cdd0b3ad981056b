import { statusAt } from '../../rules/listingStates.js';
import { PERSON_COLUMNS } from '../accounts/presentUser.js';
import { cardOf, distanceKmOf } from '../search/card.js';

/** Starts a query for the rows that `presentListing` takes. */
export const selectListings = ({ db }) =>
  db
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'listings.owner_id')
    .selectAll('listings')
    .select(PERSON_COLUMNS);

/** A listing as clients get it. Only its owner gets the exact point. */
export function presentListing(ctx, row, { viewerId, centre } = {}) {
  const card = cardOf(row);
  if (viewerId === row.owner_id) {
    Object.assign(card.location, { lat: row.lat, lng: row.lng });
  }
  return {
    ...card,
    status: statusAt(row.status, row.expires_at, ctx.clock.now()),
    distanceKm: distanceKmOf(row, centre),
  };
}

/** A page from `pageNewestFirst` as the list that clients get. */
export const presentListingPage = (ctx, { rows, nextCursor }, view) => ({
  items: rows.map(row => presentListing(ctx, row, view)),
  nextCursor,
});
