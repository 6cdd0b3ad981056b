import { createIndex, referenceTo, required, startingAt } from '../columns.js';

export async function up(db) {
  // A Sell listing that the poster of a Wanted listing has been told of.
  await db.schema
    .createTable('match_notices')
    .addColumn('user_id', 'bigint', referenceTo('users'))
    .addColumn('offer_id', 'bigint', referenceTo('listings'))
    .addColumn('wanted_id', 'bigint', referenceTo('listings'))
    .addColumn('seen', 'integer', startingAt(0))
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('match_notices_key', ['user_id', 'offer_id'])
    .execute();
  await createIndex(db, 'match_notices', ['user_id', 'created_at']).execute();

  // What waits for a user's next daily e-mail.
  await db.schema
    .createTable('digest_items')
    .addColumn('user_id', 'bigint', referenceTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('listing_id', 'bigint', referenceTo('listings'))
    .addPrimaryKeyConstraint('digest_items_key', [
      'user_id',
      'kind',
      'listing_id',
    ])
    .execute();

  await db.schema
    .createTable('digests')
    .addColumn('user_id', 'bigint', column =>
      column.primaryKey().references('users.id'),
    )
    .addColumn('sent_at', 'bigint', required)
    .execute();
}
