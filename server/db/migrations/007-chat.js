import {
  createNumberedTable,
  referenceTo,
  required,
  startingAt,
} from '../columns.js';

export async function up(db) {
  await createNumberedTable(db, 'conversations')
    // Null for a general question.
    .addColumn('listing_id', 'bigint', column =>
      column.references('listings.id'),
    )
    .addColumn('starter_id', 'bigint', referenceTo('users'))
    .addColumn('recipient_id', 'bigint', referenceTo('users'))
    .addColumn('last_seq', 'integer', startingAt(0))
    .addColumn('created_at', 'bigint', required)
    .addUniqueConstraint('conversations_listing', ['listing_id', 'starter_id'])
    .execute();
}
