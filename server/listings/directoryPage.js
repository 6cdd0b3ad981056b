import { haversineKm } from '../../rules/geo.js';
import { isBusiness } from '../../rules/schemas/account.js';
import { PERSON_COLUMNS, presentPerson } from '../accounts/presentUser.js';
import { homeSpotOf } from '../accounts/users.js';
import { idsFollowedBy } from '../people/follows.js';
import { findPeople } from '../search/directory.js';
import { activeGearOf } from './personListings.js';
import { inState } from './visibility.js';

/** A map from each owner to the place of their nearest active listing, or with no centre their newest. */
async function listingPlacesOf(ctx, ownerIds, centre) {
  if (ownerIds.length === 0) {
    return new Map();
  }
  const rows = await ctx.db
    .selectFrom('listings')
    .select(['owner_id', 'place_name', 'lat', 'lng', 'published_at'])
    .where('owner_id', 'in', ownerIds)
    .where(inState(ctx, 'active'))
    .execute();
  const rankOf = row =>
    centre.lat === undefined ? row.published_at : -haversineKm(centre, row);
  // The best row comes last, and so wins in the map.
  rows.sort((a, b) => rankOf(a) - rankOf(b));
  return new Map(rows.map(row => [row.owner_id, { name: row.place_name }]));
}

/** One page of the directory, each person with their place and what they offer. */
export async function directoryPage(ctx, viewerId, query) {
  const { entries, nextCursor } = await findPeople(ctx, viewerId, query);
  if (entries.length === 0) {
    return { items: [], nextCursor };
  }
  const ids = entries.map(entry => entry.id);
  const users = await ctx.db
    .selectFrom('users')
    .select([...PERSON_COLUMNS, 'home_name', 'home_lat', 'home_lng'])
    .where('id', 'in', ids)
    .execute();
  const riders = users.filter(user => !isBusiness(user.kind));
  const riderPlaces = await listingPlacesOf(
    ctx,
    riders.map(rider => rider.user_id),
    query,
  );
  const gearOf = await activeGearOf(ctx, ids);
  const followedIds = await idsFollowedBy(ctx, viewerId);
  const items = entries.map(({ id, distanceKm }) => {
    const user = users.find(row => row.user_id === id);
    return {
      ...presentPerson(user),
      ...gearOf(id),
      place: isBusiness(user.kind)
        ? homeSpotOf(user)
        : (riderPlaces.get(id) ?? null),
      distanceKm,
      following: followedIds.includes(id),
    };
  });
  return { items, nextCursor };
}
