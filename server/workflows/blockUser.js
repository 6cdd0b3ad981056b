import { inTransaction } from '../db/transaction.js';
import { addBlock } from '../people/blocks.js';
import { unfollow } from '../people/follows.js';

/** Blocks someone and ends the follows between the two. Unblocking brings none back. */
export const blockUser = (ctx, blockerId, blockedId) =>
  inTransaction(ctx, async tx => {
    await addBlock(tx, blockerId, blockedId);
    await unfollow(tx, blockerId, blockedId);
    await unfollow(tx, blockedId, blockerId);
  });
