import { eraseUser } from '../accounts/eraseUser.js';
import { lockActingUser } from '../accounts/lockUser.js';
import { inTransaction } from '../db/transaction.js';
import { eraseListingsOf } from '../listings/eraseListings.js';
import { removeRatingNotesOf } from '../listings/ratings.js';
import { removeSavesOf } from '../listings/saves.js';
import { discardUploadsOf } from '../media/uploads.js';
import { removeLogNotesAbout } from '../moderation/log.js';
import { eraseReportsOf } from '../moderation/reports.js';
import { removeBlocksOf } from '../people/blocks.js';
import { removeFollowsOf } from '../people/follows.js';

const STEPS = [
  removeSavesOf,
  eraseListingsOf,
  removeFollowsOf,
  removeBlocksOf,
  removeRatingNotesOf,
  eraseReportsOf,
  removeLogNotesAbout,
  discardUploadsOf,
];

/** Removes everything of a user but the messages that others received. */
export const deleteAccount = (ctx, userId) =>
  inTransaction(ctx, async tx => {
    const user = await lockActingUser(tx, userId);
    for (const step of STEPS) {
      await step(tx, userId);
    }
    await eraseUser(tx, user);
  });
