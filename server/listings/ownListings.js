import { pageNewestFirst } from '../db/paging.js';
import { countRows } from '../db/values.js';
import { presentListingPage, selectListings } from './presentListing.js';
import { inState } from './visibility.js';

export const OWN_STATES = ['active', 'paused', 'sold', 'expired', 'hidden'];

export async function ownListings(ctx, ownerId, { status, cursor }) {
  const query = selectListings(ctx)
    .where('owner_id', '=', ownerId)
    .where(
      status
        ? inState(ctx, status)
        : is => is('listings.status', '!=', 'deleted'),
    );
  const page = await pageNewestFirst(ctx, query, {
    by: ['listings.published_at', 'listings.id'],
    cursor,
  });
  return presentListingPage(ctx, page, { viewerId: ownerId });
}

export async function countOwnListings(ctx, ownerId) {
  const counts = {};
  for (const status of OWN_STATES) {
    counts[status] = await countRows(
      ctx.db
        .selectFrom('listings')
        .where('owner_id', '=', ownerId)
        .where(inState(ctx, status)),
    );
  }
  return counts;
}
