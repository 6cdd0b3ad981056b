import { DAY } from '../../rules/limits.js';
import { USAGE_KEPT_DAYS } from '../../rules/schemas/usage.js';

export async function discardOldUsage({ db, clock }) {
  await db
    .deleteFrom('usage_events')
    .where('created_at', '<', clock.now() - USAGE_KEPT_DAYS * DAY)
    .execute();
}

export async function recordUsage({ db, clock }, userId, event) {
  await db
    .insertInto('usage_events')
    .values({
      install_id: event.installId,
      user_id: userId,
      name: event.name,
      screen: event.screen,
      created_at: clock.now(),
    })
    .execute();
}

/** How often each kept event happened, and on how many devices. */
export const summariseUsage = ({ db }) =>
  db
    .selectFrom('usage_events')
    .select(({ fn }) => [
      'name',
      'screen',
      fn.countAll().as('count'),
      fn.count('install_id').distinct().as('devices'),
    ])
    .groupBy(['name', 'screen'])
    .orderBy('count', 'desc')
    .limit(100)
    .execute();

/** Also takes what the user's devices sent before they signed in. */
export async function discardUsageOf({ db }, userId) {
  const installs = db
    .selectFrom('usage_events')
    .select('install_id')
    .where('user_id', '=', userId);
  await db
    .deleteFrom('usage_events')
    .where('install_id', 'in', installs)
    .execute();
}
