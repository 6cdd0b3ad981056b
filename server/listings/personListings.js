import { pageNewestFirst } from '../db/paging.js';
import { countRows } from '../db/values.js';
import { presentListingPage, selectListings } from './presentListing.js';
import { inState } from './visibility.js';

/**
 * A function from an owner's id to their active gear:
 * `{activeCount, wantedCount, categories, offers}`. The last two count by
 * category, `offers` only what is for sale.
 */
export async function activeGearOf(ctx, ownerIds) {
  const groups =
    ownerIds.length === 0
      ? []
      : await ctx.db
          .selectFrom('listings')
          .select(['owner_id', 'type', 'category'])
          .select(row => row.fn.countAll().as('count'))
          .where('owner_id', 'in', ownerIds)
          .where(inState(ctx, 'active'))
          .groupBy(['owner_id', 'type', 'category'])
          .execute();
  return ownerId => {
    const gear = { activeCount: 0, wantedCount: 0, categories: {}, offers: {} };
    for (const { owner_id, type, category, count } of groups) {
      if (owner_id !== ownerId) {
        continue;
      }
      gear.activeCount += count;
      gear.categories[category] = (gear.categories[category] ?? 0) + count;
      if (type === 'sell') {
        gear.offers[category] = count;
      } else {
        gear.wantedCount += count;
      }
    }
    return gear;
  };
}

/** The gear counts on the profile of a row from `openPerson`. */
export async function countGearOf(ctx, { id, isBlocked }) {
  const gearOf = await activeGearOf(ctx, isBlocked ? [] : [id]);
  const sold = ctx.db
    .selectFrom('listings')
    .where('owner_id', '=', id)
    .where(inState(ctx, 'sold'))
    .where('type', '=', 'sell');
  return { ...gearOf(id), soldCount: isBlocked ? 0 : await countRows(sold) };
}

/** One page of the active or sold gear of a row from `openPerson`. */
export async function listingsOfPerson(ctx, person, viewerId, filters) {
  if (person.isBlocked) {
    return { items: [], nextCursor: null };
  }
  const { status, category, cursor } = filters;
  const query = selectListings(ctx)
    .where('owner_id', '=', person.id)
    .where(inState(ctx, status))
    .$if(status === 'sold', all => all.where('type', '=', 'sell'))
    .$if(Boolean(category), all => all.where('category', '=', category));
  const page = await pageNewestFirst(ctx, query, {
    by: ['listings.published_at', 'listings.id'],
    cursor,
  });
  return presentListingPage(ctx, page, { viewerId, centre: filters });
}
