import {
  createIndex,
  createNumberedTable,
  referenceTo,
  required,
  startingAt,
} from '../columns.js';

const optionalUser = column => column.references('users.id');

export async function up(db) {
  await createNumberedTable(db, 'reports')
    .addColumn('reporter_id', 'bigint', referenceTo('users'))
    .addColumn('target_type', 'text', required)
    .addColumn('target_id', 'bigint', required)
    // Who made the reported thing.
    .addColumn('author_id', 'bigint', referenceTo('users'))
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text')
    // JSON: {version, …}, the thing as the reporter saw it.
    .addColumn('copy', 'text', required)
    .addColumn('state', 'text', startingAt('open'))
    .addColumn('created_at', 'bigint', required)
    .addUniqueConstraint('reports_once', [
      'target_type',
      'target_id',
      'reporter_id',
    ])
    .execute();
  await createIndex(db, 'reports', ['state']).execute();
  await createIndex(db, 'reports', ['author_id']).execute();
  await createIndex(db, 'reports', ['reporter_id']).execute();

  await createNumberedTable(db, 'moderation_log')
    // Null when reports hid a listing by their number.
    .addColumn('moderator_id', 'bigint', optionalUser)
    .addColumn('action', 'text', required)
    .addColumn('target_type', 'text', required)
    .addColumn('target_id', 'bigint', required)
    .addColumn('author_id', 'bigint', referenceTo('users'))
    .addColumn('note', 'text')
    .addColumn('created_at', 'bigint', required)
    .execute();
  await createIndex(db, 'moderation_log', ['created_at']).execute();

  await db.schema
    .createTable('usage_events')
    .addColumn('install_id', 'text', required)
    .addColumn('user_id', 'bigint', optionalUser)
    .addColumn('name', 'text', required)
    .addColumn('screen', 'text')
    .addColumn('created_at', 'bigint', required)
    .execute();
  for (const column of ['created_at', 'user_id', 'install_id']) {
    await createIndex(db, 'usage_events', [column]).execute();
  }
}
