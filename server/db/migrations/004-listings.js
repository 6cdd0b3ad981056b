import {
  createIndex,
  createNumberedTable,
  referenceTo,
  required,
  startingAt,
} from '../columns.js';

export async function up(db) {
  await createNumberedTable(db, 'listings')
    .addColumn('owner_id', 'bigint', referenceTo('users'))
    .addColumn('client_id', 'text')
    .addColumn('status', 'text', required)
    .addColumn('status_before_hiding', 'text')
    .addColumn('type', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('subtype', 'text')
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('price', 'integer')
    .addColumn('currency', 'text', required)
    .addColumn('negotiable', 'integer', required)
    .addColumn('brand', 'text')
    .addColumn('model', 'text')
    .addColumn('size', 'text')
    .addColumn('year', 'integer')
    .addColumn('condition', 'text')
    // JSON: {name: value} and [{key, width, height}].
    .addColumn('facts', 'text', required)
    .addColumn('photos', 'text', required)
    .addColumn('radius', 'integer')
    .addColumn('place_name', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('public_lat', 'double precision', required)
    .addColumn('public_lng', 'double precision', required)
    .addColumn('buyer_id', 'bigint', column => column.references('users.id'))
    .addColumn('save_count', 'integer', startingAt(0))
    .addColumn('created_at', 'bigint', required)
    .addColumn('updated_at', 'bigint', required)
    .addColumn('published_at', 'bigint', required)
    .addColumn('expires_at', 'bigint', required)
    .addUniqueConstraint('listings_client_id', ['owner_id', 'client_id'])
    .execute();
  await createIndex(db, 'listings', [
    'owner_id',
    'status',
    'published_at',
  ]).execute();
  await createIndex(db, 'listings', ['status', 'expires_at']).execute();
}
