import { createIndex, referenceTo, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('blocks')
    .addColumn('blocker_id', 'bigint', referenceTo('users'))
    .addColumn('blocked_id', 'bigint', referenceTo('users'))
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('blocks_key', ['blocker_id', 'blocked_id'])
    .execute();
  await createIndex(db, 'blocks', ['blocked_id', 'blocker_id']).execute();
}
