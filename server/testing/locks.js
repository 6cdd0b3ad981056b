import { until } from './until.js';

/** Waits until `count` connections to the database of the pg client `database` wait for a lock. */
export const untilWaiting = (database, count) =>
  until(`${count} to wait for a lock`, async () => {
    // Inside a transaction, PostgreSQL would show the first look again.
    await database.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await database.query(
      "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount >= count;
  });

/** Holds back writes to `table` until two wait to make one, so that they truly race. */
export async function raceFor(database, table, begin) {
  await database.query(`begin; lock table ${table} in exclusive mode`);
  const begun = begin();
  const bothWaiting = untilWaiting(database, 2).finally(() =>
    database.query('commit'),
  );
  return (await Promise.all([begun, bothWaiting]))[0];
}
