import { DAY } from '../../rules/limits.js';
import { countRows } from '../db/values.js';
import { Refusal } from '../refusal.js';
import { inState } from './visibility.js';

const listingsOf = ({ db }, ownerId) =>
  db.selectFrom('listings').where('owner_id', '=', ownerId);

/** How many more listings may be active. */
export async function activeLeft(ctx, ownerId) {
  const active = await countRows(
    listingsOf(ctx, ownerId).where(inState(ctx, 'active')),
  );
  return Math.max(0, ctx.config.maxActiveListings - active);
}

/** `{postsLeft, retryAt}` for the last 24 hours. Deleted listings count too. */
export async function dailyAllowance(ctx, ownerId) {
  const { maxPostsPerDay } = ctx.config;
  const recent = await listingsOf(ctx, ownerId)
    .select('created_at')
    .where('created_at', '>', ctx.clock.now() - DAY)
    .orderBy('created_at', 'desc')
    .limit(maxPostsPerDay)
    .execute();
  const postsLeft = maxPostsPerDay - recent.length;
  return {
    postsLeft,
    retryAt: postsLeft > 0 ? null : recent.at(-1).created_at + DAY,
  };
}

// The checks below hold only while the owner's row is locked.

export async function checkRoomForActive(tx, ownerId) {
  if ((await activeLeft(tx, ownerId)) === 0) {
    throw new Refusal('limit', {
      text: 'refusal.activeListings',
      values: { max: tx.config.maxActiveListings },
    });
  }
}

export async function checkRoomForPost(tx, ownerId) {
  await checkRoomForActive(tx, ownerId);
  const { retryAt } = await dailyAllowance(tx, ownerId);
  if (retryAt) {
    throw new Refusal('limit', {
      text: 'refusal.postsPerDay',
      values: { max: tx.config.maxPostsPerDay },
      retryAt,
    });
  }
}
