import { inTransaction } from '../db/transaction.js';
import { enqueue } from '../jobs/queue.js';
import { writeListings } from './writeListing.js';

const BATCH_SIZE = 100;

const expireBatch = ctx =>
  inTransaction(ctx, async tx => {
    const overdue = query =>
      query
        .where('status', '=', 'active')
        .where('expires_at', '<=', tx.clock.now());
    // Asked twice, so that one renewed meanwhile stays active.
    const rows = await overdue(tx.db.updateTable('listings'))
      .set({ status: 'expired' })
      .where(
        'id',
        'in',
        overdue(tx.db.selectFrom('listings'))
          .select('id')
          .orderBy('expires_at')
          .limit(BATCH_SIZE),
      )
      .returning('id')
      .execute();
    const listingIds = rows.map(row => row.id);
    if (listingIds.length > 0) {
      await writeListings(tx, listingIds, { status: 'expired' });
      await enqueue(tx, 'tellExpired', { listingIds });
    }
    return listingIds.length;
  });

export async function expireListings(ctx) {
  while ((await expireBatch(ctx)) > 0) {
    await new Promise(setImmediate);
  }
}
