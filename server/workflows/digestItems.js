import { sql } from 'kysely';
import { inTransaction } from '../db/transaction.js';
import { matchesOf } from '../listings/matches.js';
import { noticeMatch } from '../listings/matchNotices.js';
import { findListing } from '../listings/visibility.js';

/** Adds to daily e-mails. `rows` selects a user id and a listing id. */
const addItems = ({ db }, kind, rows) =>
  db
    .insertInto('digest_items')
    .columns(['user_id', 'listing_id', 'kind'])
    .expression(rows.select(sql.lit(kind).as('kind')))
    .onConflict(conflict => conflict.doNothing())
    .execute();

export async function tellMatches(ctx, { listingId }) {
  const offer = await findListing(ctx, listingId);
  if (offer.type !== 'sell') {
    return;
  }
  for await (const wanted of matchesOf(ctx, offer)) {
    await inTransaction(ctx, async tx => {
      if (await noticeMatch(tx, wanted, offer)) {
        const notice = tx.db
          .selectFrom('match_notices')
          .select(['user_id', 'offer_id'])
          .where('user_id', '=', wanted.owner_id)
          .where('offer_id', '=', offer.id);
        await addItems(tx, 'matches', notice);
      }
    });
    await new Promise(setImmediate);
  }
}

export const tellFollowers = (ctx, { listingId }) =>
  addItems(
    ctx,
    'following',
    ctx.db
      .selectFrom('listings')
      .innerJoin('follows', 'follows.followee_id', 'listings.owner_id')
      .select(['follows.follower_id', 'listings.id'])
      .where('listings.id', '=', listingId)
      .whereRef('follows.created_at', '<=', 'listings.created_at'),
  );

export const tellExpired = (ctx, { listingIds }) =>
  addItems(
    ctx,
    'expired',
    ctx.db
      .selectFrom('listings')
      .select(['owner_id', 'id'])
      .where('id', 'in', listingIds),
  );
