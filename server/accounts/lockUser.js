import { lockRow } from '../db/transaction.js';
import { Refusal } from '../refusal.js';

/**
 * Locks and returns the acting user's row. A request that raced with the
 * account's suspension or deletion ends here. Lock users before listings.
 */
export async function lockActingUser(tx, userId) {
  const user = await lockRow(tx, 'users', userId);
  if (user.status !== 'active') {
    throw new Refusal('unauthorized');
  }
  return user;
}
