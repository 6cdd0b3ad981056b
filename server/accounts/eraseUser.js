import { endSessionsOf } from './sessions.js';
import { discardCodeOf } from './signInCodes.js';
import { discardIdentitiesOf } from './socialIdentities.js';
import { discardUsageOf } from './usage.js';
import { updateUser } from './users.js';

/** Leaves only a nameless row of a locked `user`, for messages and ratings to point to. */
export async function eraseUser(tx, user) {
  await endSessionsOf(tx, user.id);
  await discardCodeOf(tx, user.email);
  await discardIdentitiesOf(tx, user.id);
  await discardUsageOf(tx, user.id);
  await updateUser(tx, user.id, {
    status: 'deleted',
    auth_id: '',
    email: null,
    display_name: null,
    kind: 'rider',
    bio: '',
    avatar_key: null,
    home_name: null,
    home_lat: null,
    home_lng: null,
    business_city: null,
    phone: null,
    show_phone: 0,
    website: null,
    rating_count: 0,
    rating_sum: 0,
  });
}
