import { sql } from 'kysely';

const DEADLOCK = '40P01';
const MOST_TRIES = 3;

async function commit(ctx, work) {
  const afterCommit = [];
  const result = await ctx.db
    .transaction()
    .execute(db => work({ ...ctx, db, afterCommit }));
  afterCommit.forEach(action => action());
  return result;
}

/**
 * Runs `work` with a copy of the context whose `db` is a transaction, or joins
 * the caller's. `work` must await and change nothing but that `db`: on SQLite, a
 * query outside the transaction waits for it forever, and on PostgreSQL `work`
 * runs again if it loses a deadlock.
 */
export async function inTransaction(ctx, work) {
  if (ctx.db.isTransaction) {
    return work(ctx);
  }
  for (let tries = 1; ; tries += 1) {
    try {
      return await commit(ctx, work);
    } catch (error) {
      if (error.code !== DEADLOCK || tries === MOST_TRIES) {
        throw error;
      }
    }
  }
}

/** Locks a row until the commit, so that a check and its write cannot interleave with another's. */
export function lockRow(tx, table, id) {
  // Not the id: writing that makes SQLite scan every table that refers to it.
  const column = 'created_at';
  return tx.db
    .updateTable(table)
    .set({ [column]: sql.ref(column) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
