import { createIndex, referenceTo, required, startingAt } from '../columns.js';
import { isPostgres } from '../connect.js';

export async function up(db) {
  await db.schema
    .createTable('users')
    // In SQLite, "integer" is 64 bits wide and makes the id the row's own key.
    .addColumn('id', isPostgres(db) ? 'bigint' : 'integer', column =>
      column.primaryKey(),
    )
    .addColumn('auth_id', 'text', required)
    .addColumn('email', 'text', column => column.unique())
    .addColumn('status', 'text', startingAt('active'))
    .addColumn('display_name', 'text')
    .addColumn('kind', 'text', startingAt('rider'))
    .addColumn('bio', 'text', startingAt(''))
    .addColumn('avatar_key', 'text')
    .addColumn('home_name', 'text')
    .addColumn('home_lat', 'double precision')
    .addColumn('home_lng', 'double precision')
    .addColumn('business_city', 'text')
    .addColumn('phone', 'text')
    .addColumn('show_phone', 'integer', startingAt(0))
    .addColumn('website', 'text')
    .addColumn('language', 'text', startingAt('en'))
    .addColumn('notify_messages', 'integer', startingAt(1))
    .addColumn('notify_matches', 'integer', startingAt(1))
    .addColumn('notify_following', 'integer', startingAt(1))
    .addColumn('notify_expired', 'integer', startingAt(1))
    .addColumn('rating_count', 'integer', startingAt(0))
    .addColumn('rating_sum', 'integer', startingAt(0))
    .addColumn('created_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('user_id', 'bigint', referenceTo('users'))
    .addColumn('generation', 'integer', startingAt(0))
    .addColumn('refreshed_at', 'bigint', required)
    .execute();
  await createIndex(db, 'sessions', ['user_id']).execute();

  await db.schema
    .createTable('sign_in_codes')
    .addColumn('email', 'text', column => column.primaryKey())
    .addColumn('code_hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('user_id', 'bigint', referenceTo('users'))
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .execute();
  await createIndex(db, 'identities', ['user_id']).execute();
}
