import { lockActingUser } from '../accounts/lockUser.js';
import { presentOwnUser } from '../accounts/presentUser.js';
import { startSession } from '../accounts/sessions.js';
import { saveProfile } from '../accounts/users.js';
import { inTransaction } from '../db/transaction.js';
import { idsBlockedBy } from '../people/blocks.js';
import { syncOwner, syncOwnerCards } from '../search/sync.js';

export const describeOwnUser = async (ctx, user) =>
  presentOwnUser(user, await idsBlockedBy(ctx, user.id));

/** The answer to a successful sign-in. */
export const signIn = async (ctx, user) => ({
  ...(await startSession(ctx, user.id)),
  user: await describeOwnUser(ctx, user),
});

export const changeProfile = (ctx, userId, changes) =>
  inTransaction(ctx, async tx => {
    const before = await lockActingUser(tx, userId);
    const user = await saveProfile(tx, before, changes);
    if (user.kind !== before.kind) {
      await syncOwner(tx, userId);
    } else if (
      user.display_name !== before.display_name ||
      user.avatar_key !== before.avatar_key
    ) {
      await syncOwnerCards(tx, userId);
    }
    return user;
  });
