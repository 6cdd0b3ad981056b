import { pageNewestFirst } from '../db/paging.js';
import { isoTime } from '../db/values.js';

/** Records an action on a target. `moderatorId` is null for automatic hiding. */
export async function logAction(tx, target, { moderatorId, action, note }) {
  await tx.db
    .insertInto('moderation_log')
    .values({
      moderator_id: moderatorId,
      action,
      target_type: target.type,
      target_id: target.id,
      author_id: target.authorId,
      note,
      created_at: tx.clock.now(),
    })
    .execute();
}

export async function readLog(ctx, { cursor }) {
  const query = ctx.db
    .selectFrom('moderation_log as entry')
    .innerJoin('users as author', 'author.id', 'entry.author_id')
    .leftJoin('users as moderator', 'moderator.id', 'entry.moderator_id')
    .leftJoin('listings', join =>
      join
        .onRef('listings.id', '=', 'entry.target_id')
        .on('entry.target_type', '=', 'listing'),
    )
    .selectAll('entry')
    .select(['author.display_name', 'moderator.email', 'listings.title']);
  const { rows, nextCursor } = await pageNewestFirst(ctx, query, {
    by: ['entry.created_at', 'entry.id'],
    cursor,
  });
  const items = rows.map(row => ({
    action: row.action,
    moderator: row.moderator_id && {
      id: String(row.moderator_id),
      email: row.email,
    },
    targetType: row.target_type,
    targetId: String(row.target_id),
    listingTitle: row.title,
    authorName: row.display_name,
    note: row.note,
    createdAt: isoTime(row.created_at),
  }));
  return { items, nextCursor };
}

export async function removeLogNotesAbout({ db }, userId) {
  await db
    .updateTable('moderation_log')
    .set({ note: null })
    .where('author_id', '=', userId)
    .execute();
}
