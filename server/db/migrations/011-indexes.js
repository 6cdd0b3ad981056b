import { createIndex } from '../columns.js';

export async function up(db) {
  await createIndex(db, 'sessions', ['refreshed_at']).execute();
  await createIndex(db, 'moderation_log', ['author_id']).execute();
  await createIndex(db, 'usage_events', [
    'name',
    'screen',
    'install_id',
  ]).execute();
}
