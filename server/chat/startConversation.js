import { HOUR } from '../../rules/limits.js';
import { spend } from '../db/rateLimit.js';
import { lockBothUsers } from '../accounts/lockUser.js';
import { inTransaction } from '../db/transaction.js';
import { findListing, openListing } from '../listings/visibility.js';
import { found, Refusal } from '../refusal.js';
import { refuseIfBlocked } from './participants.js';

const START_LIMIT = {
  name: 'conversations',
  max: 30,
  window: HOUR,
  text: 'chat.refusal.manyConversations',
};

async function checkOpenToEnquiries(tx, listingId, starterId) {
  const { status } = await findListing(tx, listingId);
  if (status === 'sold' || status === 'deleted') {
    throw new Refusal('sold');
  }
  await openListing(tx, listingId, starterId);
}

async function insertConversation({ db, clock }, columns) {
  const now = clock.now();
  const { id, starter_id, recipient_id } = await db
    .insertInto('conversations')
    .values({ ...columns, created_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const side = (user_id, other_id, active_at) => ({
    conversation_id: id,
    user_id,
    other_id,
    active_at,
  });
  await db
    .insertInto('participants')
    .values([
      side(starter_id, recipient_id, now),
      side(recipient_id, starter_id, null),
    ])
    .execute();
  return id;
}

/** Finds or starts the conversation about `listingId`, or the general one with `userId`: `{id, isNew}`. */
export const startConversation = (ctx, starterId, { listingId, userId }) =>
  inTransaction(ctx, async tx => {
    const recipientId = listingId
      ? found(await findListing(tx, listingId)).owner_id
      : userId;
    if (recipientId === starterId) {
      throw new Refusal('forbidden', { text: 'chat.refusal.yourself' });
    }
    const recipient = found(await lockBothUsers(tx, starterId, recipientId));
    await refuseIfBlocked(tx, starterId, recipientId);

    const identity = listingId
      ? { listing_id: listingId, starter_id: starterId }
      : { pair: [starterId, recipientId].sort().join() };
    const existing = await tx.db
      .selectFrom('conversations')
      .select('id')
      .where(is => is.and(identity))
      .executeTakeFirst();
    if (existing) {
      return { id: existing.id, isNew: false };
    }

    if (listingId) {
      await checkOpenToEnquiries(tx, listingId, starterId);
    }
    found(recipient.status === 'active');
    await spend(tx, START_LIMIT, starterId);
    const id = await insertConversation(tx, {
      ...identity,
      starter_id: starterId,
      recipient_id: recipientId,
    });
    return { id, isNew: true };
  });
