import { lockBothUsers } from '../accounts/lockUser.js';
import { found, Refusal } from '../refusal.js';

/** Locks the acting user and someone else who exists, and returns the other's row. */
export async function lockPair(tx, actorId, otherId) {
  if (actorId === otherId) {
    throw new Refusal('forbidden', { text: 'people.refusal.yourself' });
  }
  return found(await lockBothUsers(tx, actorId, otherId));
}
