import { sql } from 'kysely';
import {
  createIndex,
  createNumberedTable,
  referenceTo,
  required,
} from '../columns.js';
import { isPostgres } from '../connect.js';

// Neither database can fold accents. So a trigger notes each new name as
// `unfolded`, and people/nameFilter.js folds it before the next search.
async function createFoldedNames(db) {
  await db.schema
    .createTable('folded_names')
    .addColumn('user_id', isPostgres(db) ? 'bigint' : 'integer', column =>
      column.primaryKey(),
    )
    .addColumn('name', 'text')
    .addColumn('unfolded', 'text')
    .execute();
  await createIndex(db, 'folded_names', ['user_id'])
    .where(sql.ref('unfolded'), 'is not', null)
    .execute();

  const note = `insert into folded_names (user_id, unfolded) values (new.id, new.display_name)
    on conflict (user_id) do update set name = null, unfolded = new.display_name;`;
  const statements = isPostgres(db)
    ? [
        `create function note_new_name() returns trigger language plpgsql
          as $$ begin ${note} return null; end $$`,
        `create trigger users_named after insert or update of display_name on users
          for each row execute function note_new_name()`,
      ]
    : [
        `create trigger users_added after insert on users begin ${note} end`,
        `create trigger users_renamed after update of display_name on users
          begin ${note} end`,
      ];
  for (const statement of statements) {
    await sql.raw(statement).execute(db);
  }
}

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

  // Without it, SQLite finds a person's active gear by walking everyone's.
  await createIndex(db, 'listings', [
    'owner_id',
    'status',
    'expires_at',
  ]).execute();
  await createIndex(db, 'listings', ['buyer_id'])
    .where('buyer_id', 'is not', null)
    .execute();
  for (const columns of [
    ['id'],
    ['home_lat', 'home_lng', 'kind', 'status', 'display_name'],
  ]) {
    await createIndex(db, 'users', columns)
      .where(sql.ref('kind'), '!=', 'rider')
      .where(sql.ref('status'), '=', 'active')
      .execute();
  }

  await createFoldedNames(db);
}
