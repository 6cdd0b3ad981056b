import { createIndex, referenceTo, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('uploads')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('owner_id', 'bigint', referenceTo('users'))
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    // Null until it is attached; then "public" or "message", for good.
    .addColumn('purpose', 'text')
    // When the last holder let go of it; null while something holds it.
    .addColumn('loose_since', 'bigint')
    .execute();
  await createIndex(db, 'uploads', ['owner_id']).execute();
  await createIndex(db, 'uploads', ['loose_since']).execute();

  await db.schema
    .createTable('upload_holders')
    .addColumn('holder', 'text', required)
    .addColumn('upload_key', 'text', column =>
      column.notNull().references('uploads.key').onDelete('cascade'),
    )
    .addPrimaryKeyConstraint('upload_holders_key', ['holder', 'upload_key'])
    .execute();
  await createIndex(db, 'upload_holders', ['upload_key']).execute();
}
