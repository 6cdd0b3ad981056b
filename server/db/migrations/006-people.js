import { sql } from 'kysely';
import {
  createIndex,
  createNumberedTable,
  referenceTo,
  required,
} from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('blocks')
    .addColumn('blocker_id', 'bigint', referenceTo('users'))
    .addColumn('blocked_id', 'bigint', referenceTo('users'))
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('blocks_key', ['blocker_id', 'blocked_id'])
    .execute();
  await createIndex(db, 'blocks', ['blocked_id', 'blocker_id']).execute();

  await db.schema
    .createTable('follows')
    .addColumn('follower_id', 'bigint', referenceTo('users'))
    .addColumn('followee_id', 'bigint', referenceTo('users'))
    .addColumn('created_at', 'bigint', required)
    // Gear published after this time is new to the follower.
    .addColumn('seen_at', 'bigint', required)
    .addPrimaryKeyConstraint('follows_key', ['follower_id', 'followee_id'])
    .execute();
  await createIndex(db, 'follows', [
    'followee_id',
    'created_at',
    'follower_id',
  ]).execute();

  await db.schema
    .createTable('saves')
    .addColumn('user_id', 'bigint', referenceTo('users'))
    .addColumn('listing_id', 'bigint', referenceTo('listings'))
    .addColumn('saved_price', 'integer')
    .addColumn('saved_currency', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('saves_key', ['user_id', 'listing_id'])
    .execute();

  await createNumberedTable(db, 'ratings')
    .addColumn('listing_id', 'bigint', referenceTo('listings'))
    .addColumn('rater_id', 'bigint', referenceTo('users'))
    .addColumn('rated_id', 'bigint', referenceTo('users'))
    .addColumn('stars', 'integer', required)
    .addColumn('note', 'text')
    .addColumn('created_at', 'bigint', required)
    .addUniqueConstraint('ratings_once', ['rater_id', 'listing_id'])
    .execute();
  await createIndex(db, 'ratings', ['rated_id', 'created_at']).execute();

  await createIndex(db, 'listings', ['buyer_id'])
    .where('buyer_id', 'is not', null)
    .execute();
  await createIndex(db, 'users', ['home_lat', 'home_lng'])
    .where(sql.ref('kind'), '!=', 'rider')
    .where(sql.ref('status'), '=', 'active')
    .execute();
}
