import { MAX_FOLLOWS } from '../../rules/schemas/people.js';
import { inTransaction } from '../db/transaction.js';
import { countRows } from '../db/values.js';
import { found, Refusal } from '../refusal.js';
import { isBlockedEitherWay } from './blocks.js';
import { lockPair } from './pair.js';
import { personPage } from './personPage.js';

/** The follows of one follower, joined with those followed who are active. */
export const followsBy = ({ db }, userId) =>
  db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', 'follows.followee_id')
    .where('follower_id', '=', userId)
    .where('users.status', '=', 'active');

const followersOf = ({ db }, userId) =>
  db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', 'follows.follower_id')
    .where('followee_id', '=', userId)
    .where('users.status', '=', 'active');

/** Whom the user follows. A visitor (null) follows nobody. */
export async function idsFollowedBy(ctx, userId) {
  const rows = userId
    ? await followsBy(ctx, userId).select('followee_id').execute()
    : [];
  return rows.map(row => row.followee_id);
}

export const countFollowers = (ctx, userId) =>
  countRows(followersOf(ctx, userId));

export const followedPeople = (ctx, userId, { cursor }) =>
  personPage(ctx, followsBy(ctx, userId), {
    time: 'follows.created_at',
    cursor,
  });

export const followers = (ctx, userId, { cursor }) =>
  personPage(ctx, followersOf(ctx, userId), {
    time: 'follows.created_at',
    cursor,
  });

export const follow = (ctx, followerId, followeeId) =>
  inTransaction(ctx, async tx => {
    const followee = await lockPair(tx, followerId, followeeId);
    found(followee.status === 'active');
    if (await isBlockedEitherWay(tx, followerId, followeeId)) {
      throw new Refusal('blocked', { text: 'people.refusal.followBlocked' });
    }
    const followedIds = await idsFollowedBy(tx, followerId);
    if (followedIds.includes(followeeId)) {
      return;
    }
    if (followedIds.length >= MAX_FOLLOWS) {
      throw new Refusal('limit', {
        text: 'people.refusal.follows',
        values: { max: MAX_FOLLOWS },
      });
    }
    const now = tx.clock.now();
    await tx.db
      .insertInto('follows')
      .values({
        follower_id: followerId,
        followee_id: followeeId,
        created_at: now,
        seen_at: now,
      })
      .execute();
  });

export const unfollow = ({ db }, followerId, followeeId) =>
  db
    .deleteFrom('follows')
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', followeeId)
    .execute();

/** Gear published up to `until` is no longer new; what came later stays so. */
export function markSeen({ db, clock }, followerId, until) {
  const seenAt = Math.min(until, clock.now());
  return db
    .updateTable('follows')
    .set({ seen_at: seenAt })
    .where('follower_id', '=', followerId)
    .where('seen_at', '<', seenAt)
    .execute();
}

/** Removes a user's follows and followers. */
export const removeFollowsOf = ({ db }, userId) =>
  db
    .deleteFrom('follows')
    .where(is => is('follower_id', '=', userId).or('followee_id', '=', userId))
    .execute();
