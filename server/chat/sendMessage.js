import { sql } from 'kysely';
import { MINUTE } from '../../rules/limits.js';
import { spend } from '../db/rateLimit.js';
import { lockBothUsers } from '../accounts/lockUser.js';
import { inTransaction } from '../db/transaction.js';
import { sendToUsers } from '../live/hub.js';
import { attachUploads } from '../media/uploads.js';
import { found, Refusal } from '../refusal.js';
import { presentMessage, selectMessages } from './messages.js';
import {
  findParticipant,
  refuseIfBlocked,
  updateParticipant,
} from './participants.js';
import { announceUnread } from './unread.js';
import { scheduleUnreadMail } from './unreadMail.js';

const SEND_LIMIT = {
  name: 'messages',
  max: 60,
  window: MINUTE,
  text: 'chat.refusal.manyMessages',
};

async function findSent(ctx, senderId, clientId) {
  const row = await selectMessages(ctx)
    .where('sender_id', '=', senderId)
    .where('client_id', '=', clientId)
    .executeTakeFirst();
  return row && presentMessage(row);
}

async function insertMessage(tx, senderId, draft, now) {
  const { conversationId, clientId, text, photoKey } = draft;
  const { last_seq: seq } = await tx.db
    .updateTable('conversations')
    .set({ last_seq: sql`last_seq + 1` })
    .where('id', '=', conversationId)
    .returning('last_seq')
    .executeTakeFirstOrThrow();
  const row = await tx.db
    .insertInto('messages')
    .values({
      conversation_id: conversationId,
      sender_id: senderId,
      seq,
      text: text ?? '',
      photo_key: photoKey,
      client_id: clientId,
      sent_at: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const [photo] = photoKey
    ? await attachUploads(tx, {
        ownerId: senderId,
        holder: `message:${row.id}`,
        purpose: 'message',
        keys: [photoKey],
        field: 'photoKey',
      })
    : [];
  return presentMessage({ ...row, ...photo });
}

/**
 * Stores `draft` ({conversationId, clientId, text?, photoKey?}), tells both people
 * and returns the message. A repeated `clientId` returns the first message.
 */
export const sendMessage = (ctx, senderId, draft) =>
  inTransaction(ctx, async tx => {
    const { conversationId, clientId } = draft;
    const sender = await findParticipant(tx, conversationId, senderId);
    // The locks also keep `seq` and the unread total exact.
    const other =
      sender && (await lockBothUsers(tx, senderId, sender.other_id));
    const first = await findSent(tx, senderId, clientId);
    if (first) {
      return first;
    }
    found(sender);
    await refuseIfBlocked(tx, senderId, other.id);
    if (other.status !== 'active') {
      throw new Refusal('forbidden', { text: 'chat.refusal.gone' });
    }
    await spend(tx, SEND_LIMIT, senderId);

    const now = tx.clock.now();
    const message = await insertMessage(tx, senderId, draft, now);
    await updateParticipant(tx, conversationId, senderId, { active_at: now });
    const recipient = await updateParticipant(tx, conversationId, other.id, {
      active_at: now,
      unread: sql`unread + 1`,
    });
    await sendToUsers(tx, [senderId, other.id], 'message:new', message);
    await announceUnread(tx, recipient);
    if (recipient.unread === 1) {
      await scheduleUnreadMail(tx, recipient);
    }
    return message;
  });
