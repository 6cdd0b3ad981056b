import {
  createIndex,
  createNumberedTable,
  required,
  startingAt,
} from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('installation')
    .addColumn('name', 'text', column => column.primaryKey())
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('rate_counts')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('uses', 'integer', required)
    .addColumn('ends_at', 'bigint', required)
    .execute();

  await createNumberedTable(db, 'jobs')
    .addColumn('kind', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('unique_key', 'text', column => column.unique())
    .addColumn('run_at', 'bigint', required)
    .addColumn('attempts', 'integer', startingAt(0))
    .execute();
  await createIndex(db, 'jobs', ['run_at']).execute();
}
