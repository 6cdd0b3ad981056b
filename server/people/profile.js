import { haversineKm, wholeKm } from '../../rules/geo.js';
import { isBusiness } from '../../rules/schemas/account.js';
import { PERSON_COLUMNS, presentPerson } from '../accounts/presentUser.js';
import { homeSpotOf } from '../accounts/users.js';
import { found } from '../refusal.js';
import { idsBlockedBy, isBlockedEitherWay } from './blocks.js';
import { countFollowers, idsFollowedBy } from './follows.js';

/** An active user's row, and whether a block parts them from the viewer. */
export async function openPerson(ctx, id, viewerId) {
  const user = await ctx.db
    .selectFrom('users')
    .selectAll()
    .select(PERSON_COLUMNS)
    .where('id', '=', id)
    .where('status', '=', 'active')
    .executeTakeFirst();
  return {
    ...found(user),
    isBlocked: await isBlockedEitherWay(ctx, viewerId, id),
  };
}

function placeOf(person, centre) {
  const homeSpot = homeSpotOf(person);
  if (!homeSpot || !isBusiness(person.kind)) {
    return { homeSpot: homeSpot && { name: homeSpot.name } };
  }
  return {
    homeSpot,
    distanceKm:
      centre.lat === undefined
        ? undefined
        : wholeKm(haversineKm(centre, homeSpot)),
  };
}

/** The public profile of a row from `openPerson`, gear aside. */
export async function describePerson(ctx, person, { viewerId, centre }) {
  const showsPhone = viewerId && person.show_phone && !person.isBlocked;
  return {
    ...presentPerson(person),
    ...placeOf(person, centre),
    bio: person.bio,
    businessAddressCity: person.business_city,
    website: person.website,
    phone: showsPhone ? person.phone : null,
    followerCount: await countFollowers(ctx, person.id),
    following: (await idsFollowedBy(ctx, viewerId)).includes(person.id),
    // Only the one who blocked is told.
    blocked:
      person.isBlocked &&
      (await idsBlockedBy(ctx, viewerId)).includes(person.id),
  };
}
