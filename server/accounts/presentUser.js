import { NOTIFICATION_KINDS } from '../../rules/schemas/account.js';
import { isoTime } from '../db/values.js';
import { thumbUrl } from '../media/uploads.js';
import { homeSpotOf } from './users.js';

/** What a query that joins `users` selects for `presentPerson`. */
export const PERSON_COLUMNS = [
  'users.id as user_id',
  'users.status as user_status',
  'users.created_at as user_created_at',
  'users.display_name',
  'users.kind',
  'users.avatar_key',
  'users.rating_count',
  'users.rating_sum',
];

const personOf = (row, id, createdAt, name) => ({
  id: String(id),
  displayName: name,
  kind: row.kind,
  avatarUrl: row.avatar_key && thumbUrl(row.avatar_key),
  ratingCount: row.rating_count,
  ratingAverage: row.rating_count
    ? Math.round((10 * row.rating_sum) / row.rating_count) / 10
    : null,
  createdAt: isoTime(createdAt),
});

/** What anyone may know of a user, from a row with PERSON_COLUMNS. */
export function presentPerson(row) {
  const deleted = row.user_status === 'deleted';
  const name = deleted ? 'Deleted user' : (row.display_name ?? 'Rider');
  return {
    ...personOf(row, row.user_id, row.user_created_at, name),
    ...(deleted && { deleted }),
  };
}

/** A `users` row for its own user. `displayName` is null until the first-run step. */
export const presentOwnUser = (user, blockedIds) => ({
  ...personOf(user, user.id, user.created_at, user.display_name),
  authId: user.auth_id,
  email: user.email,
  status: user.status,
  bio: user.bio,
  homeSpot: homeSpotOf(user),
  businessAddressCity: user.business_city,
  phone: user.phone,
  showPhone: Boolean(user.show_phone),
  website: user.website,
  language: user.language,
  notifications: Object.fromEntries(
    NOTIFICATION_KINDS.map(name => [name, Boolean(user[`notify_${name}`])]),
  ),
  blockedUserIds: blockedIds.map(String),
});
