import { PAGE_SIZE } from '../../rules/limits.js';
import { cutPage, readCursor } from '../db/paging.js';
import { isoTime } from '../db/values.js';
import { found } from '../refusal.js';
import { findParticipant } from './participants.js';

const PREVIEW_LENGTH = 120;

/** Starts a query for the rows that `presentMessage` takes. */
export const selectMessages = ({ db }) =>
  db
    .selectFrom('messages')
    .leftJoin('uploads', 'uploads.key', 'messages.photo_key')
    .selectAll('messages')
    .select(['uploads.width', 'uploads.height']);

export const messagePhotoUrl = id => `/messages/${id}/photo`;

function photoOf({ id, photo_key, width, height }) {
  if (!width) {
    return { photoUrl: null, ...(photo_key && { photoRemoved: true }) };
  }
  return {
    photoUrl: messagePhotoUrl(id),
    photoWidth: width,
    photoHeight: height,
  };
}

export const presentMessage = row => ({
  id: String(row.id),
  conversationId: String(row.conversation_id),
  senderId: String(row.sender_id),
  seq: row.seq,
  text: row.text,
  ...photoOf(row),
  clientId: row.client_id,
  sentAt: isoTime(row.sent_at),
});

/** The start of a message's text on one line. Empty for a photo. */
export function previewOf(text) {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.length > PREVIEW_LENGTH
    ? `${letters.slice(0, PREVIEW_LENGTH - 1).join('')}…`
    : letters.join('');
}

/** A page of a conversation: newest first, or oldest first from `after` on. */
export async function listMessages(ctx, userId, conversationId, query) {
  found(await findParticipant(ctx, conversationId, userId));
  const scope = `messages:${conversationId}`;
  const { after, before } = query.cursor
    ? readCursor(ctx, scope, query.cursor)
    : query;
  const forward = after !== undefined;
  const rows = await selectMessages(ctx)
    .where('conversation_id', '=', conversationId)
    .$if(forward, messages => messages.where('seq', '>', after))
    .$if(Boolean(before), messages => messages.where('seq', '<', before))
    .orderBy('seq', forward ? 'asc' : 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = cutPage(ctx, scope, rows, ({ seq }) =>
    forward ? { after: seq } : { before: seq },
  );
  return { items: page.rows.map(presentMessage), nextCursor: page.nextCursor };
}
