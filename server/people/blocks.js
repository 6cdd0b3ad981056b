import { MAX_BLOCKS } from '../../rules/schemas/people.js';
import { piece, runStatement } from '../db/statement.js';
import { found, Refusal } from '../refusal.js';
import { lockPair } from './pair.js';
import { personPage } from './personPage.js';

export async function idsBlockedBy({ db }, userId) {
  const rows = await db
    .selectFrom('blocks')
    .select('blocked_id')
    .where('blocker_id', '=', userId)
    .execute();
  return rows.map(row => row.blocked_id);
}

/** The SQL that selects everyone whom the viewer blocks or is blocked by. */
export const hiddenFrom = viewerId =>
  piece`select blocked_id as id from blocks where blocker_id = ${viewerId}
    union select blocker_id from blocks where blocked_id = ${viewerId}`;

/** Their ids. A visitor (null) has nobody. */
export async function idsHiddenFrom(ctx, viewerId) {
  if (!viewerId) {
    return [];
  }
  const rows = await runStatement(ctx, hiddenFrom(viewerId));
  return rows.map(row => row.id);
}

export const isBlockedEitherWay = async (ctx, viewerId, otherId) =>
  (await idsHiddenFrom(ctx, viewerId)).includes(otherId);

/** Stores a block; `blockUser` in workflows also ends what it rules out. */
export async function addBlock(tx, blockerId, blockedId) {
  const other = await lockPair(tx, blockerId, blockedId);
  found(other.status !== 'deleted');
  const blockedIds = await idsBlockedBy(tx, blockerId);
  if (blockedIds.includes(blockedId)) {
    return;
  }
  if (blockedIds.length >= MAX_BLOCKS) {
    throw new Refusal('limit', {
      text: 'people.refusal.blocks',
      values: { max: MAX_BLOCKS },
    });
  }
  await tx.db
    .insertInto('blocks')
    .values({
      blocker_id: blockerId,
      blocked_id: blockedId,
      created_at: tx.clock.now(),
    })
    .execute();
}

export const removeBlock = ({ db }, blockerId, blockedId) =>
  db
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .execute();

/** Removes a user's blocks, both those they made and those against them. */
export const removeBlocksOf = ({ db }, userId) =>
  db
    .deleteFrom('blocks')
    .where(is => is('blocker_id', '=', userId).or('blocked_id', '=', userId))
    .execute();

export const blockedPeople = (ctx, userId, { cursor }) =>
  personPage(
    ctx,
    ctx.db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blocked_id')
      .where('blocker_id', '=', userId),
    { time: 'blocks.created_at', cursor },
  );
