/**
 * Stores a job, in the caller's transaction if it has one. While a job with the
 * same `uniqueKey` waits or runs, no second one is added.
 */
export async function enqueue(
  { db, clock },
  kind,
  payload = {},
  { delay = 0, uniqueKey = null } = {},
) {
  await db
    .insertInto('jobs')
    .values({
      kind,
      payload: JSON.stringify(payload),
      unique_key: uniqueKey,
      run_at: clock.now() + delay,
    })
    .onConflict(conflict => conflict.column('unique_key').doNothing())
    .execute();
}
