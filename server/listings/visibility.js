import { maySeeListing, statusAt } from '../../rules/listingStates.js';
import { idsHiddenFrom } from '../people/blocks.js';
import { found } from '../refusal.js';
import { selectListings } from './presentListing.js';

async function idsDiscussedBy({ db }, viewerId, rows) {
  if (!viewerId || rows.length === 0) {
    return [];
  }
  const conversations = await db
    .selectFrom('conversations')
    .select('listing_id')
    .where(
      'listing_id',
      'in',
      rows.map(row => row.id),
    )
    .where('starter_id', '=', viewerId)
    .execute();
  return conversations.map(conversation => conversation.listing_id);
}

/** Keeps those rows of `selectListings` that the viewer (null for a visitor) may open. */
export async function keepVisible(ctx, rows, viewerId) {
  const hiddenIds = await idsHiddenFrom(ctx, viewerId);
  const discussedIds = await idsDiscussedBy(
    ctx,
    viewerId,
    rows.filter(row => row.status === 'paused'),
  );
  return rows.filter(row =>
    maySeeListing({
      status: statusAt(row.status, row.expires_at, ctx.clock.now()),
      isOwner: row.owner_id === viewerId,
      isBlocked: hiddenIds.includes(row.owner_id),
      ownerIsActive: row.user_status === 'active',
      hasConversation: discussedIds.includes(row.id),
    }),
  );
}

/** A listing's row whatever its state. */
export const findListing = (ctx, id) =>
  selectListings(ctx).where('listings.id', '=', id).executeTakeFirst();

/** A listing's row, or `not_found` if the viewer may not open it. */
export async function openListing(ctx, id, viewerId) {
  const [row] = await keepVisible(
    ctx,
    [found(await findListing(ctx, id))],
    viewerId,
  );
  return found(row);
}

/** A `where` condition for listings in this state now, without waiting for the expiry sweep. */
export const inState = (ctx, status) => is => {
  const running = operator =>
    is('listings.status', '=', 'active').and(
      'listings.expires_at',
      operator,
      ctx.clock.now(),
    );
  if (status === 'active') {
    return running('>');
  }
  const stored = is('listings.status', '=', status);
  return status === 'expired' ? stored.or(running('<=')) : stored;
};
