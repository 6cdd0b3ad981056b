import { sql } from 'kysely';
import { PAGE_SIZE } from '../../rules/limits.js';
import { convert } from '../../rules/money/convert.js';
import { MAX_SAVES } from '../../rules/schemas/people.js';
import { lockActingUser } from '../accounts/lockUser.js';
import { cutPage, readCursor } from '../db/paging.js';
import { inTransaction } from '../db/transaction.js';
import { isoTime } from '../db/values.js';
import { Refusal } from '../refusal.js';
import { syncCards } from '../search/sync.js';
import { presentListing, selectListings } from './presentListing.js';
import { keepVisible, openListing } from './visibility.js';

const SCOPE = 'saves';

// Not through `writeListings`: a save is no edit.
async function shiftSaveCount(tx, saves, step) {
  const ids = saves.map(save => save.listing_id);
  for (const id of ids) {
    await tx.db
      .updateTable('listings')
      .set({ save_count: sql`save_count + ${step}` })
      .where('id', '=', id)
      .execute();
  }
  await syncCards(tx, ids);
}

/** The saves whose listings the user may open, newest first, with just enough to tell. */
async function visibleSaves(ctx, userId) {
  const rows = await ctx.db
    .selectFrom('saves')
    .innerJoin('listings', 'listings.id', 'saves.listing_id')
    .innerJoin('users', 'users.id', 'listings.owner_id')
    .select([
      'listings.id',
      'listings.owner_id',
      'listings.status',
      'listings.expires_at',
      'users.status as user_status',
      'saves.created_at as saved_at',
      'saved_price',
      'saved_currency',
    ])
    .where('saves.user_id', '=', userId)
    .where('listings.status', 'not in', ['deleted', 'expired'])
    .orderBy('saves.created_at', 'desc')
    .orderBy('listings.id', 'desc')
    .execute();
  return keepVisible(ctx, rows, userId);
}

export const savedIds = async (ctx, userId) =>
  (await visibleSaves(ctx, userId)).map(save => save.id);

export const saveListing = (ctx, userId, listingId) =>
  inTransaction(ctx, async tx => {
    await lockActingUser(tx, userId);
    const listing = await openListing(tx, listingId, userId);
    if (listing.owner_id === userId) {
      throw new Refusal('forbidden', { text: 'people.refusal.ownListing' });
    }
    // Only what the user can see, and so remove, counts toward the limit.
    const ids = await savedIds(tx, userId);
    if (ids.length >= MAX_SAVES && !ids.includes(listingId)) {
      throw new Refusal('limit', {
        text: 'people.refusal.saves',
        values: { max: MAX_SAVES },
      });
    }
    const added = await tx.db
      .insertInto('saves')
      .values({
        user_id: userId,
        listing_id: listingId,
        saved_price: listing.price,
        saved_currency: listing.currency,
        created_at: tx.clock.now(),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('listing_id')
      .execute();
    await shiftSaveCount(tx, added, 1);
  });

const deleteSavesOf = ({ db }, userId) =>
  db.deleteFrom('saves').where('user_id', '=', userId).returning('listing_id');

export const unsaveListing = (ctx, userId, listingId) =>
  inTransaction(ctx, async tx => {
    await lockActingUser(tx, userId);
    const removed = await deleteSavesOf(tx, userId)
      .where('listing_id', '=', listingId)
      .execute();
    await shiftSaveCount(tx, removed, -1);
  });

export async function removeSavesOf(tx, userId) {
  const removed = await deleteSavesOf(tx, userId).execute();
  removed.sort((a, b) => a.listing_id - b.listing_id);
  await shiftSaveCount(tx, removed, -1);
}

/** The price when saved, if the gear costs less now. A budget is no price. */
function droppedFrom({ rates }, listing, save) {
  if (listing.type !== 'sell' || save.saved_price === null) {
    return null;
  }
  const { saved_price: price, saved_currency: currency } = save;
  const then = convert(price, currency, listing.currency, rates);
  return listing.price < then ? { price, currency } : null;
}

/** One page of saved listings, each with `savedAt` and `priceDroppedFrom`. */
export async function savedListings(ctx, userId, { cursor, ...centre }) {
  const [time, id] = cursor ? readCursor(ctx, SCOPE, cursor) : [Infinity];
  const remaining = (await visibleSaves(ctx, userId)).filter(
    save => save.saved_at < time || (save.saved_at === time && save.id < id),
  );
  const { rows: saves, nextCursor } = cutPage(
    ctx,
    SCOPE,
    remaining.slice(0, PAGE_SIZE + 1),
    save => [save.saved_at, save.id],
  );
  const ids = saves.map(save => save.id);
  const listings =
    ids.length === 0
      ? []
      : await selectListings(ctx).where('listings.id', 'in', ids).execute();
  const items = saves.map(save => {
    const listing = listings.find(row => row.id === save.id);
    return {
      ...presentListing(ctx, listing, { viewerId: userId, centre }),
      savedAt: isoTime(save.saved_at),
      priceDroppedFrom: droppedFrom(ctx, listing, save),
    };
  });
  return { items, nextCursor };
}
