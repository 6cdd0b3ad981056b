import { lockActingUser } from '../accounts/lockUser.js';
import { inTransaction } from '../db/transaction.js';
import { countRows } from '../db/values.js';
import { sendToUsers } from '../live/hub.js';
import { found } from '../refusal.js';
import { findParticipant, updateParticipant } from './participants.js';
import { scheduleUnreadMail } from './unreadMail.js';

export async function unreadTotal({ db }, userId) {
  const { total } = await db
    .selectFrom('participants')
    .select(row => row.fn.sum('unread').as('total'))
    .where('user_id', '=', userId)
    .where('unread', '>', 0)
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

const unreadStateOf = async (ctx, { conversation_id, user_id, unread }) => ({
  conversationId: String(conversation_id),
  unread,
  total: await unreadTotal(ctx, user_id),
});

/** Tells all of a participant's devices their counts, and returns those. */
export async function announceUnread(tx, participant) {
  const state = await unreadStateOf(tx, participant);
  await sendToUsers(tx, [participant.user_id], 'unread:update', state);
  return state;
}

/** Marks a conversation read up to `seq`. The mark never moves back, nor past the last message. */
export const markRead = (ctx, userId, conversationId, seq) =>
  inTransaction(ctx, async tx => {
    await lockActingUser(tx, userId);
    const before = found(await findParticipant(tx, conversationId, userId));
    const { last_seq } = await tx.db
      .selectFrom('conversations')
      .select('last_seq')
      .where('id', '=', conversationId)
      .executeTakeFirstOrThrow();
    const readSeq = Math.min(seq, last_seq);
    if (readSeq <= before.read_seq) {
      return unreadStateOf(tx, before);
    }
    const unread = await countRows(
      tx.db
        .selectFrom('messages')
        .where('conversation_id', '=', conversationId)
        .where('seq', '>', readSeq)
        .where('sender_id', '!=', userId),
    );
    const reader = await updateParticipant(tx, conversationId, userId, {
      read_seq: readSeq,
      unread,
    });
    if (unread > 0) {
      await scheduleUnreadMail(tx, reader);
    }
    return announceUnread(tx, reader);
  });
