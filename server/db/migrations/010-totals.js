import { required } from '../columns.js';
import { isPostgres } from '../connect.js';

const TOTALS = [
  'tile',
  'traits',
  'count',
  'id_sum',
  'lat_sum',
  'lng_sum',
  'west',
  'south',
  'east',
  'north',
];

// Both tables are derived. The server fills them when it starts.
export async function up(db) {
  await TOTALS.reduce(
    (table, name) => table.addColumn(name, 'bigint', required),
    db.schema.createTable('search_totals'),
  ).execute();
  await db.schema
    .createIndex('search_totals_by_tile')
    .on('search_totals')
    .columns(TOTALS)
    .execute();

  await db.schema.dropTable('search_cards').execute();
  await db.schema
    .createTable('search_cards')
    .addColumn('id', isPostgres(db) ? 'bigint' : 'integer', column =>
      column.primaryKey(),
    )
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('card', 'text', required)
    .execute();
}
