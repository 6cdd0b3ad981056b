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

export async function refuseIfBlocked(ctx, userId, otherId) {
  if (await isBlockedEitherWay(ctx, userId, otherId)) {
    throw new Refusal('blocked');
  }
}
