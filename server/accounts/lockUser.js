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

/**
 * Locks the acting user and another, lower id first, and returns the other's row.
 * Holding both lets no block or deletion slip between a check and its write.
 */
export async function lockBothUsers(tx, userId, otherId) {
  if (userId < otherId) {
    await lockActingUser(tx, userId);
    return lockRow(tx, 'users', otherId);
  }
  const other = await lockRow(tx, 'users', otherId);
  await lockActingUser(tx, userId);
  return other;
}
