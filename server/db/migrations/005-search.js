import { sql } from 'kysely';
import { required } from '../columns.js';
import { isPostgres } from '../connect.js';

// Every filter is answered from the index alone, without a visit to the table.
const COVERED = [
  'published_at',
  'id',
  'x',
  'y',
  'z',
  'traits',
  'expires_at',
  'owner_id',
  'price',
  'size',
  'public_lat',
  'public_lng',
  'brand',
  'model',
];

export async function up(db) {
  await db.schema
    .createTable('search_listings')
    .addColumn('id', isPostgres(db) ? 'bigint' : 'integer', column =>
      column.primaryKey(),
    )
    .addColumn('owner_id', 'bigint', required)
    .addColumn('published_at', 'bigint', required)
    .addColumn('expires_at', 'bigint', required)
    .addColumn('x', 'double precision', required)
    .addColumn('y', 'double precision', required)
    .addColumn('z', 'double precision', required)
    .addColumn('traits', 'bigint', required)
    .addColumn('price', 'double precision', required)
    .addColumn('size', 'double precision')
    .addColumn('cell', 'integer', required)
    .addColumn('region', 'integer', required)
    .addColumn('world', 'integer', required)
    .addColumn('tile', 'integer', required)
    // In millionths of a degree.
    .addColumn('public_lat', 'integer', required)
    .addColumn('public_lng', 'integer', required)
    .addColumn('brand', 'text', required)
    .addColumn('model', 'text', required)
    .addColumn('words', 'text', required)
    .execute();
  for (const level of ['cell', 'region', 'world', 'tile']) {
    await db.schema
      .createIndex(`search_listings_by_${level}`)
      .on('search_listings')
      .columns([level, ...COVERED])
      .execute();
  }

  await db.schema
    .createTable('search_cards')
    .addColumn('id', isPostgres(db) ? 'bigint' : 'integer', column =>
      column.primaryKey(),
    )
    .addColumn('card', 'text', required)
    .execute();

  await db.schema
    .createTable('search_words')
    // Prefixes are ranges, so both databases must order words by their bytes.
    .addColumn(
      'word',
      isPostgres(db) ? sql`text collate "C"` : 'text',
      required,
    )
    .addColumn('region', 'integer', required)
    .addColumn('published_at', 'bigint', required)
    .addColumn('id', 'bigint', required)
    .addPrimaryKeyConstraint('search_words_key', [
      'word',
      'region',
      'published_at',
      'id',
    ])
    .modifyEnd(isPostgres(db) ? sql`` : sql`without rowid`)
    .execute();
}
