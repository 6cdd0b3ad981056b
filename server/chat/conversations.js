import { PERSON_COLUMNS, presentPerson } from '../accounts/presentUser.js';
import { pageNewestFirst } from '../db/paging.js';
import { isoTime } from '../db/values.js';
import { presentListing, selectListings } from '../listings/presentListing.js';
import { openListing } from '../listings/visibility.js';
import { idsHiddenFrom } from '../people/blocks.js';
import { found, Refusal } from '../refusal.js';
import { previewOf } from './messages.js';

const MAX_ENQUIRERS = 200;

const selectConversations = ({ db }, userId) =>
  db
    .selectFrom('participants')
    .innerJoin(
      'conversations',
      'conversations.id',
      'participants.conversation_id',
    )
    .innerJoin('users', 'users.id', 'other_id')
    .leftJoin('messages', join =>
      join
        .onRef('messages.conversation_id', '=', 'conversations.id')
        .onRef('messages.seq', '=', 'last_seq'),
    )
    .selectAll('conversations')
    .select(['unread', 'text', 'photo_key', 'sender_id', 'sent_at'])
    .select(PERSON_COLUMNS)
    .where('participants.user_id', '=', userId);

/** What a conversation shows of its listing, whatever has become of it. */
function headerOf(ctx, row) {
  const { id, ownerId, type, category, title, price, currency, ...listing } =
    presentListing(ctx, row);
  const { status } = listing;
  const withdrawn = status === 'deleted' || status === 'hidden';
  const photos = withdrawn ? [] : listing.photos.slice(0, 1);
  return {
    id,
    ownerId,
    type,
    category,
    title,
    price,
    currency,
    status,
    photos,
  };
}

async function headersOf(ctx, rows) {
  const ids = rows.map(row => row.listing_id).filter(Boolean);
  const listings =
    ids.length > 0
      ? await selectListings(ctx).where('listings.id', 'in', ids).execute()
      : [];
  return new Map(listings.map(row => [row.id, headerOf(ctx, row)]));
}

/** Why no more can be written here, or null. */
function closedBecause(row, hiddenIds) {
  if (row.user_status !== 'active') {
    return 'gone';
  }
  return hiddenIds.includes(row.user_id) ? 'blocked' : null;
}

async function presentConversations(ctx, userId, rows) {
  const headers = await headersOf(ctx, rows);
  const hiddenIds = await idsHiddenFrom(ctx, userId);
  return rows.map(row => ({
    id: String(row.id),
    listingId: row.listing_id && String(row.listing_id),
    participantIds: [String(row.starter_id), String(row.recipient_id)],
    createdAt: isoTime(row.created_at),
    lastSeq: row.last_seq,
    lastSenderId: row.sender_id && String(row.sender_id),
    lastMessageAt: isoTime(row.sent_at ?? row.created_at),
    lastMessagePreview: previewOf(row.text ?? ''),
    lastMessageHasPhoto: Boolean(row.photo_key),
    unread: { [userId]: row.unread },
    other: presentPerson(row),
    listing: headers.get(row.listing_id) ?? null,
    closed: closedBecause(row, hiddenIds),
  }));
}

/** A conversation as this user gets it; `not_found` for an outsider. */
export async function findConversation(ctx, userId, id) {
  const rows = await selectConversations(ctx, userId)
    .where('participants.conversation_id', '=', id)
    .execute();
  const [conversation] = await presentConversations(ctx, userId, rows);
  return found(conversation);
}

export async function listConversations(ctx, userId, { cursor }) {
  const { rows, nextCursor } = await pageNewestFirst(
    ctx,
    selectConversations(ctx, userId).where('active_at', 'is not', null),
    { by: ['active_at', 'participants.conversation_id'], cursor },
  );
  return { items: await presentConversations(ctx, userId, rows), nextCursor };
}

/** The people who last wrote to the owner about a listing, latest first. */
export async function listEnquirers(ctx, userId, listingId) {
  if ((await openListing(ctx, listingId, userId)).owner_id !== userId) {
    throw new Refusal('forbidden');
  }
  const hiddenIds = await idsHiddenFrom(ctx, userId);
  const rows = await selectConversations(ctx, userId)
    .where('listing_id', '=', listingId)
    .where('last_seq', '>', 0)
    .orderBy('active_at', 'desc')
    .limit(MAX_ENQUIRERS)
    .execute();
  return {
    items: rows
      .filter(row => !closedBecause(row, hiddenIds))
      .map(presentPerson),
    nextCursor: null,
  };
}
