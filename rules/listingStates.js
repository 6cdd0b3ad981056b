import { LISTING_LIFETIME } from './limits.js';

const OWNER_MOVES = {
  draft: ['active', 'deleted'],
  active: ['paused', 'sold', 'deleted'],
  paused: ['active', 'sold', 'deleted'],
  expired: ['active', 'deleted'],
  sold: ['deleted'],
  hidden: ['deleted'],
  deleted: [],
};

export const LISTING_STATES = Object.keys(OWNER_MOVES);

export const ownerMayMove = (from, to) => OWNER_MOVES[from].includes(to);
export const ownerMayEdit = status => status !== 'sold' && status !== 'deleted';

/** The state at `now`, whether or not the expiry sweep has run. */
export const statusAt = (status, expiresAt, now) =>
  status === 'active' && expiresAt <= now ? 'expired' : status;

/** Publishing and renewing start a new term; resuming does so only if the old one ran out. */
export const termFrom = now => ({
  publishedAt: now,
  expiresAt: now + LISTING_LIFETIME,
});

/** The one decision on who may open a listing. */
export function maySeeListing({
  status,
  isOwner,
  isBlocked,
  ownerIsActive,
  hasConversation,
}) {
  if (isOwner) {
    return status !== 'deleted';
  }
  if (isBlocked || !ownerIsActive) {
    return false;
  }
  return (
    status === 'active' ||
    status === 'sold' ||
    (status === 'paused' && hasConversation)
  );
}
