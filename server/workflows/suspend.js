import { endSessionsOf } from '../accounts/sessions.js';
import { isModerator, updateUser } from '../accounts/users.js';
import { settleReports } from '../moderation/reports.js';
import { Refusal } from '../refusal.js';
import { syncOwner } from '../search/sync.js';

async function moveUser(tx, user, from, status) {
  if (user.status !== from) {
    return false;
  }
  await updateUser(tx, user.id, { status });
  await syncOwner(tx, user.id);
  return true;
}

/** Each acts on the author of a locked target, and answers whether it changed anything. */
export const AUTHOR_ACTIONS = {
  async suspend(tx, target) {
    if (isModerator(tx, target.author)) {
      throw new Refusal('forbidden', { text: 'report.console.notModerators' });
    }
    const suspended = await moveUser(tx, target.author, 'active', 'suspended');
    await endSessionsOf(tx, target.authorId);
    return (await settleReports(tx, target, 'actioned')) || suspended;
  },
  reinstate: (tx, { author }) => moveUser(tx, author, 'suspended', 'active'),
};
