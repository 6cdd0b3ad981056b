import { CATALOGUE } from '../../rules/gear/catalogue.js';
import {
  ownerMayEdit,
  ownerMayMove,
  statusAt,
} from '../../rules/listingStates.js';
import { listingSchema } from '../../rules/schemas/listing.js';
import { lockActingUser } from '../accounts/lockUser.js';
import { inTransaction, lockRow } from '../db/transaction.js';
import { holdUploads } from '../media/uploads.js';
import { found, invalid, Refusal } from '../refusal.js';
import { postedFieldsOf } from '../search/card.js';
import { activeLeft, checkRoomForActive } from './allowance.js';
import { inState, openListing } from './visibility.js';
import {
  attachPhotos,
  columnsFor,
  holderOf,
  termColumns,
  writeListings,
} from './writeListing.js';

async function lockOwnListing(tx, ownerId, id) {
  await lockActingUser(tx, ownerId);
  const listing = found(await lockRow(tx, 'listings', id));
  if (listing.owner_id !== ownerId) {
    // Strangers learn that it exists only if they may see it.
    await openListing(tx, id, ownerId);
    throw new Refusal('forbidden');
  }
  return {
    ...listing,
    status: statusAt(listing.status, listing.expires_at, tx.clock.now()),
  };
}

async function editedColumns(tx, listing, changes) {
  const isHidden = listing.status === 'hidden';
  // Hiding a sold listing does not reopen it.
  if (!ownerMayEdit(isHidden ? listing.status_before_hiding : listing.status)) {
    throw new Refusal('state');
  }
  const stored = postedFieldsOf(listing);
  if (changes.category && changes.category !== stored.category) {
    // What described the old kind of gear does not carry over.
    const { facts } = CATALOGUE[changes.category];
    stored.subtype = null;
    stored.facts = Object.fromEntries(
      Object.entries(stored.facts).filter(([name]) => facts.includes(name)),
    );
  }
  const fields = listingSchema(tx.clock.now).parse({ ...stored, ...changes });
  return {
    ...columnsFor(tx, fields, listing),
    photos: await attachPhotos(tx, listing, fields.photos),
  };
}

async function checkBuyer({ db }, listing, buyerId) {
  const conversation = await db
    .selectFrom('conversations')
    .select('id')
    .where('listing_id', '=', listing.id)
    .where('starter_id', '=', buyerId)
    .where('last_seq', '>', 0)
    .executeTakeFirst();
  if (!conversation) {
    throw invalid('buyerId', 'problem.buyer');
  }
}

async function movedColumns(tx, listing, status, buyerId) {
  if (!ownerMayMove(listing.status, status)) {
    throw new Refusal('state');
  }
  if (status === 'active') {
    await checkRoomForActive(tx, listing.owner_id);
    return listing.expires_at <= tx.clock.now()
      ? { status, ...termColumns(tx) }
      : { status };
  }
  if (status === 'sold' && buyerId) {
    await checkBuyer(tx, listing, buyerId);
    return { status, buyer_id: buyerId };
  }
  if (status === 'deleted') {
    await holdUploads(tx, holderOf(listing.id), []);
    return { status, photos: '[]' };
  }
  return { status };
}

/** Applies an owner's `listingChangeSchema`. Repeating a move changes nothing. */
export const changeListing = (
  ctx,
  ownerId,
  id,
  { status, buyerId, ...changes },
) =>
  inTransaction(ctx, async tx => {
    const listing = await lockOwnListing(tx, ownerId, id);
    found(listing.status !== 'deleted' || status === 'deleted');
    const columns =
      Object.keys(changes).length > 0
        ? await editedColumns(tx, listing, changes)
        : {};
    const otherBuyer =
      status === 'sold' && buyerId && buyerId !== listing.buyer_id;
    if (status && (status !== listing.status || otherBuyer)) {
      Object.assign(
        columns,
        await movedColumns(tx, { ...listing, ...columns }, status, buyerId),
      );
    }
    if (Object.keys(columns).length > 0) {
      await writeListings(tx, [id], columns);
    }
  });

/** Renews as many expired listings as may be active, newest first. Returns `{renewed, left}`. */
export const renewAll = (ctx, ownerId) =>
  inTransaction(ctx, async tx => {
    await lockActingUser(tx, ownerId);
    const room = await activeLeft(tx, ownerId);
    // The update locks them, so that one hidden meanwhile is not brought back.
    const expired = await tx.db
      .updateTable('listings')
      .set({ status: 'expired' })
      .where('owner_id', '=', ownerId)
      .where(inState(tx, 'expired'))
      .returning(['id', 'published_at'])
      .execute();
    const ids = expired
      .sort((a, b) => b.published_at - a.published_at)
      .map(row => row.id);
    await writeListings(tx, ids.slice(0, room), {
      status: 'active',
      ...termColumns(tx),
    });
    await writeListings(tx, ids.slice(room), { status: 'expired' });
    return {
      renewed: Math.min(room, ids.length),
      left: Math.max(0, ids.length - room),
    };
  });
