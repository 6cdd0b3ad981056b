import { batchesOf } from '../db/batches.js';
import { writeListings } from './writeListing.js';

const BATCH_SIZE = 500;

const ERASED = {
  status: 'deleted',
  status_before_hiding: null,
  client_id: null,
  description: '',
  brand: null,
  model: null,
  size: null,
  photos: '[]',
  place_name: '',
  lat: 0,
  lng: 0,
  public_lat: 0,
  public_lng: 0,
};

/** Deletes an owner's listings with their text and places. A title stays only as a conversation's header. */
export async function eraseListingsOf(tx, ownerId) {
  const owned = await tx.db
    .selectFrom('listings')
    .select('id')
    .where('owner_id', '=', ownerId)
    .execute();
  for (const ids of batchesOf(
    owned.map(row => row.id),
    BATCH_SIZE,
  )) {
    await writeListings(tx, ids, {
      ...ERASED,
      title: row =>
        row
          .case()
          .when(
            row.exists(
              row
                .selectFrom('conversations')
                .select('conversations.id')
                .whereRef('listing_id', '=', 'listings.id'),
            ),
          )
          .then(row.ref('title'))
          .else('')
          .end(),
    });
  }
}
