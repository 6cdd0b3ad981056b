import { lockActingUser } from '../accounts/lockUser.js';
import { inTransaction } from '../db/transaction.js';
import { enqueue } from '../jobs/queue.js';
import { checkRoomForPost } from './allowance.js';
import {
  attachPhotos,
  columnsFor,
  termColumns,
  writeListings,
} from './writeListing.js';

const findPosted = ({ db }, ownerId, clientId) =>
  db
    .selectFrom('listings')
    .select('id')
    .where('owner_id', '=', ownerId)
    .where('client_id', '=', clientId)
    .executeTakeFirst();

/** Publishes valid listing fields. Returns `{id, isNew}`; a repeated `clientId` finds the first listing. */
export const publishListing = (ctx, ownerId, fields) =>
  inTransaction(ctx, async tx => {
    await lockActingUser(tx, ownerId);
    const repeated =
      fields.clientId && (await findPosted(tx, ownerId, fields.clientId));
    if (repeated) {
      return { id: repeated.id, isNew: false };
    }
    await checkRoomForPost(tx, ownerId);
    const term = termColumns(tx);
    const listing = await tx.db
      .insertInto('listings')
      .values({
        ...columnsFor(tx, fields),
        ...term,
        owner_id: ownerId,
        client_id: fields.clientId,
        status: 'draft',
        photos: '[]',
        created_at: term.published_at,
        updated_at: term.published_at,
      })
      .returning(['id', 'owner_id'])
      .executeTakeFirstOrThrow();
    const photos = await attachPhotos(tx, listing, fields.photos);
    await writeListings(tx, [listing.id], {
      status: 'active',
      photos,
      updated_at: term.published_at,
    });
    await enqueue(tx, 'tellFollowers', { listingId: listing.id });
    return { id: listing.id, isNew: true };
  });
