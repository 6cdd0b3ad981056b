/** A stored time as clients get it. */
export const isoTime = ms => (ms === null ? null : new Date(ms).toISOString());

/** A boolean as it is stored; undefined stays so, which leaves a column unchanged. */
export const flag = value => (value === undefined ? undefined : Number(value));

export async function countRows(query) {
  const { count } = await query
    .select(row => row.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
