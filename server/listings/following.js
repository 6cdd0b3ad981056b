import { pageNewestFirst } from '../db/paging.js';
import { countRows } from '../db/values.js';
import { PERSON_COLUMNS } from '../accounts/presentUser.js';
import { followsBy } from '../people/follows.js';
import { presentListing } from './presentListing.js';
import { inState } from './visibility.js';

// A block ends follows, so none needs looking up here.
const followedGear = (ctx, userId) =>
  followsBy(ctx, userId)
    // A cross join makes SQLite start from the follows, not from all listings.
    .crossJoin('listings')
    .whereRef('listings.owner_id', '=', 'follows.followee_id')
    .where(inState(ctx, 'active'));

export const countNewGear = (ctx, userId) =>
  countRows(
    followedGear(ctx, userId).whereRef('published_at', '>', 'follows.seen_at'),
  );

/** The newest gear of those whom the user follows, wherever it is. */
export async function followedListings(ctx, userId, { cursor, ...centre }) {
  const { rows, nextCursor } = await pageNewestFirst(
    ctx,
    followedGear(ctx, userId)
      .selectAll('listings')
      .select([...PERSON_COLUMNS, 'follows.seen_at']),
    { by: ['listings.published_at', 'listings.id'], cursor },
  );
  return {
    items: rows.map(row => ({
      ...presentListing(ctx, row, { viewerId: userId, centre }),
      isNew: row.published_at > row.seen_at,
    })),
    nextCursor,
  };
}
