import { sql } from 'kysely';

/**
 * Runs `work` with a copy of the context whose `db` is a transaction, or joins
 * the caller's. `work` must await nothing but that `db`: on SQLite, a query
 * outside the transaction waits for it forever.
 */
export async function inTransaction(ctx, work) {
  if (ctx.db.isTransaction) {
    return work(ctx);
  }
  const afterCommit = [];
  const result = await ctx.db
    .transaction()
    .execute(db => work({ ...ctx, db, afterCommit }));
  afterCommit.forEach(action => action());
  return result;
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
