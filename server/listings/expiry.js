import { inTransaction } from '../db/transaction.js';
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
        overdue(tx.db.selectFrom('listings')).select('id').limit(BATCH_SIZE),
      )
      .returning('id')
      .execute();
    await writeListings(
      tx,
      rows.map(row => row.id),
      { status: 'expired' },
    );
    return rows.length;
  });

export async function expireListings(ctx) {
  while ((await expireBatch(ctx)) > 0) {
    await new Promise(setImmediate);
  }
}
