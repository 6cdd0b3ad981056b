import { sql } from 'kysely';

// Deleted listings and dismissed reports held on to photos that nothing shows.
export async function up(db) {
  await sql`delete from upload_holders where holder in (
      select 'listing:' || id from listings where status = 'deleted'
      union all select 'report:' || id from reports where state = 'dismissed'
    )`.execute(db);
  await sql`update uploads set loose_since = ${Date.now()}
    where loose_since is null
      and not exists (select 1 from upload_holders where upload_key = uploads.key)`.execute(
    db,
  );
}
