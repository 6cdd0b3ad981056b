import { lockActingUser } from '../accounts/lockUser.js';
import { lockRow } from '../db/transaction.js';
import { found, Refusal } from '../refusal.js';

/** Locks the acting user and another, lower id first, and returns the other's row. */
export async function lockPair(tx, actorId, otherId) {
  if (actorId === otherId) {
    throw new Refusal('forbidden', { text: 'people.refusal.yourself' });
  }
  if (actorId < otherId) {
    await lockActingUser(tx, actorId);
  }
  const other = await lockRow(tx, 'users', otherId);
  if (actorId > otherId) {
    await lockActingUser(tx, actorId);
  }
  return found(other);
}
