import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isBusiness, NOTIFICATION_KINDS } from '../../rules/schemas/account.js';
import { flag } from '../db/values.js';
import { attachUploads } from '../media/uploads.js';

export const findUser = ({ db }, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const isModerator = ({ config }, user) =>
  config.moderatorEmails.includes(user.email);

/** Creates a user, or returns the one that has this e-mail address already. */
export function findOrCreateUser({ db, clock }, { email, language }) {
  // Random, so that nobody can walk through all profiles.
  const id = randomInt(1, 2 ** 48);
  return db
    .insertInto('users')
    .values({
      id,
      auth_id: randomUUID(),
      email,
      language,
      created_at: clock.now(),
    })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ language }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const updateUser = ({ db }, id, columns) =>
  db
    .updateTable('users')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const homeSpotOf = user =>
  user.home_name === null
    ? null
    : { name: user.home_name, lat: user.home_lat, lng: user.home_lng };

/** Stores the fields of `profileSchema` that are in `changes`, for a locked `user`. */
export async function saveProfile(tx, user, changes) {
  const {
    kind = user.kind,
    homeSpot = homeSpotOf(user),
    avatarKey,
    notifications = {},
  } = changes;
  if (avatarKey !== undefined) {
    await attachUploads(tx, {
      ownerId: user.id,
      holder: `avatar:${user.id}`,
      purpose: 'public',
      keys: avatarKey ? [avatarKey] : [],
      field: 'avatarKey',
    });
  }
  return updateUser(tx, user.id, {
    display_name: changes.displayName,
    kind,
    bio: changes.bio,
    avatar_key: avatarKey,
    home_name: homeSpot?.name ?? null,
    home_lat: homeSpot?.lat ?? null,
    home_lng: homeSpot?.lng ?? null,
    business_city:
      homeSpot && isBusiness(kind)
        ? tx.gazetteer.nearestTown(homeSpot).name
        : null,
    phone: changes.phone,
    show_phone: flag(changes.showPhone),
    website: changes.website,
    language: changes.language,
    ...Object.fromEntries(
      NOTIFICATION_KINDS.map(name => [
        `notify_${name}`,
        flag(notifications[name]),
      ]),
    ),
  });
}

export const addRating = (tx, userId, stars) =>
  updateUser(tx, userId, {
    rating_count: sql`rating_count + 1`,
    rating_sum: sql`rating_sum + ${stars}`,
  });
