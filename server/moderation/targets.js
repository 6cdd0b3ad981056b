import { lockBothUsers } from '../accounts/lockUser.js';
import { lockRow } from '../db/transaction.js';
import { openListing } from '../listings/visibility.js';
import { found } from '../refusal.js';

const COPY_VERSION = 1;

const findRow = ({ db }, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

/** What a moderator judges of a `listings` row. */
export const copyOfListing = listing => ({
  title: listing.title,
  text: listing.description,
  category: listing.category,
  price: listing.price,
  currency: listing.currency,
  details: [listing.brand, listing.model, listing.size, listing.place_name],
  photoKeys: JSON.parse(listing.photos).map(photo => photo.key),
});

// For each kind of target: where it is stored, who made it, and its copy if the viewer may see it.
const KINDS = {
  listing: {
    table: 'listings',
    authorColumn: 'owner_id',
    copy: async (tx, { id }, viewerId) =>
      copyOfListing(await openListing(tx, id, viewerId)),
  },
  user: {
    table: 'users',
    authorColumn: 'id',
    copy(tx, { author }) {
      found(author.status === 'active');
      return {
        title: author.display_name,
        text: author.bio,
        details: [author.website, author.business_city],
        photoKeys: author.avatar_key ? [author.avatar_key] : [],
      };
    },
  },
  message: {
    table: 'messages',
    authorColumn: 'sender_id',
    async copy(tx, { row, author }, viewerId) {
      const thread = await findRow(tx, 'conversations', row.conversation_id);
      found([thread.starter_id, thread.recipient_id].includes(viewerId));
      found(author.status !== 'deleted');
      return {
        text: row.text,
        details: [],
        photoKeys: row.photo_key ? [row.photo_key] : [],
      };
    },
  },
};

/**
 * Locks the acting user, the author of `{type, id}` and, for a listing, the listing.
 * Returns `{type, id, row, authorId, author, listing?}`.
 */
export async function lockTarget(tx, { type, id }, actorId) {
  const { table, authorColumn } = KINDS[type];
  const row = found(await findRow(tx, table, id));
  const authorId = row[authorColumn];
  const author = await lockBothUsers(tx, actorId, authorId);
  const listing = type === 'listing' ? await lockRow(tx, table, id) : null;
  return { type, id, row, authorId, author, listing };
}

/** A locked target as a report keeps it, or `not_found` if the viewer may not see it. */
export const copyAsSeenBy = async (tx, target, viewerId) => ({
  version: COPY_VERSION,
  ...(await KINDS[target.type].copy(tx, target, viewerId)),
});
