export async function idsBlockedBy({ db }, userId) {
  const rows = await db
    .selectFrom('blocks')
    .select('blocked_id')
    .where('blocker_id', '=', userId)
    .execute();
  return rows.map(row => row.blocked_id);
}

/** Everyone whom the viewer blocks or is blocked by. A visitor (null) has nobody. */
export async function idsHiddenFrom({ db }, viewerId) {
  if (!viewerId) {
    return [];
  }
  const rows = await db
    .selectFrom('blocks')
    .select('blocked_id as id')
    .where('blocker_id', '=', viewerId)
    .union(
      db
        .selectFrom('blocks')
        .select('blocker_id as id')
        .where('blocked_id', '=', viewerId),
    )
    .execute();
  return rows.map(row => row.id);
}

export const isBlockedEitherWay = async (ctx, viewerId, otherId) =>
  (await idsHiddenFrom(ctx, viewerId)).includes(otherId);
