// Facts about the installation itself, such as the mode that made it.

export async function readFact({ db }, name) {
  const row = await db
    .selectFrom('installation')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeFact({ db }, name, value) {
  await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Stores `value` unless the fact has one already, and returns the one that holds. */
export async function settleFact(ctx, name, value) {
  await ctx.db
    .insertInto('installation')
    .values({ name, value })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return readFact(ctx, name);
}
