import { PERSON_COLUMNS } from '../accounts/presentUser.js';
import { pageNewestFirst } from '../db/paging.js';
import { countRows } from '../db/values.js';
import { sendToUsers } from '../live/hub.js';
import { idsHiddenFrom } from '../people/blocks.js';
import { presentListing } from './presentListing.js';
import { inState } from './visibility.js';

/** Tells a Wanted listing's poster of an offer, unless they were told before. Says whether it did. */
export async function noticeMatch(tx, wanted, offer) {
  const notice = await tx.db
    .insertInto('match_notices')
    .values({
      user_id: wanted.owner_id,
      offer_id: offer.id,
      wanted_id: wanted.id,
      created_at: tx.clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('offer_id')
    .executeTakeFirst();
  if (notice) {
    await sendToUsers(tx, [wanted.owner_id], 'matches:new', {
      listingId: String(offer.id),
      wantedId: String(wanted.id),
      title: offer.title,
    });
  }
  return Boolean(notice);
}

/** The user's notices whose offer is still to be had and still wanted. */
export const selectOpenNotices = (ctx, userId, hiddenIds) =>
  ctx.db
    .selectFrom('match_notices as notice')
    // Cross joins make SQLite start from the notices, not from all listings.
    .crossJoin('listings')
    .crossJoin('listings as wanted')
    .innerJoin('users', 'users.id', 'listings.owner_id')
    .selectAll('listings')
    .select(PERSON_COLUMNS)
    .whereRef('listings.id', '=', 'notice.offer_id')
    .whereRef('wanted.id', '=', 'notice.wanted_id')
    .where('notice.user_id', '=', userId)
    .where(inState(ctx, 'active'))
    .where('users.status', '=', 'active')
    .where('wanted.status', '=', 'active')
    .where('listings.owner_id', 'not in', [userId, ...hiddenIds]);

export async function listNotices(ctx, userId, cursor) {
  const query = selectOpenNotices(
    ctx,
    userId,
    await idsHiddenFrom(ctx, userId),
  ).select([
    'notice.seen',
    'notice.wanted_id',
    'wanted.title as wanted_title',
    'wanted.lat as wanted_lat',
    'wanted.lng as wanted_lng',
  ]);
  const { rows, nextCursor } = await pageNewestFirst(ctx, query, {
    by: ['notice.created_at', 'notice.offer_id'],
    cursor,
  });
  const items = rows.map(row => ({
    ...presentListing(ctx, row, {
      centre: { lat: row.wanted_lat, lng: row.wanted_lng },
    }),
    isNew: !row.seen,
    wanted: { id: String(row.wanted_id), title: row.wanted_title },
  }));
  return { items, nextCursor };
}

export async function countUnseenNotices(ctx, userId) {
  const notices = selectOpenNotices(
    ctx,
    userId,
    await idsHiddenFrom(ctx, userId),
  );
  return countRows(notices.clearSelect().where('notice.seen', '=', 0));
}

export async function markNoticesSeen({ db }, userId) {
  await db
    .updateTable('match_notices')
    .set({ seen: 1 })
    .where('user_id', '=', userId)
    .where('seen', '=', 0)
    .execute();
}
