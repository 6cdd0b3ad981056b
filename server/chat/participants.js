import { lockActingUser } from '../accounts/lockUser.js';
import { lockRow } from '../db/transaction.js';
import { isBlockedEitherWay } from '../people/blocks.js';
import { Refusal } from '../refusal.js';

/** The user's side of a conversation. An outsider has none. */
export const findParticipant = ({ db }, conversationId, userId) =>
  db
    .selectFrom('participants')
    .selectAll()
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', userId)
    .executeTakeFirst();

export const updateParticipant = ({ db }, conversationId, userId, columns) =>
  db
    .updateTable('participants')
    .set(columns)
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();

/**
 * Locks both people and returns the other's row. Holding both keeps `seq` and the
 * unread total exact, and lets no block or deletion slip between check and write.
 */
export async function lockPair(tx, userId, otherId) {
  if (userId < otherId) {
    await lockActingUser(tx, userId);
    return lockRow(tx, 'users', otherId);
  }
  const other = await lockRow(tx, 'users', otherId);
  await lockActingUser(tx, userId);
  return other;
}

export async function refuseIfBlocked(ctx, userId, otherId) {
  if (await isBlockedEitherWay(ctx, userId, otherId)) {
    throw new Refusal('blocked');
  }
}
