import { inTransaction } from '../db/transaction.js';
import { sendToUsers } from '../live/hub.js';

/** Tells both sides of a listing's conversations that its owner has changed it. */
export async function announceListingChange(ctx, ownerId, listingId) {
  const enquirers = await ctx.db
    .selectFrom('conversations')
    .select('starter_id')
    .where('listing_id', '=', listingId)
    .where('last_seq', '>', 0)
    .execute();
  if (enquirers.length > 0) {
    const userIds = [ownerId, ...enquirers.map(row => row.starter_id)];
    await inTransaction(ctx, tx =>
      sendToUsers(tx, userIds, 'listing:update', {
        listingId: String(listingId),
      }),
    );
  }
}
