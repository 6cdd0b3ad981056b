import {
  facetsQuery,
  filterQuery,
  listQuery,
  mapQuery,
} from '../../rules/filters.js';
import {
  presentListingPage,
  selectListings,
} from '../listings/presentListing.js';
import { countFacets } from './facets.js';
import { findListingIds } from './findListings.js';
import { findPins } from './mapPins.js';
import { findNearby } from './nearby.js';

const forAnyone = (summary, querystring) => ({
  config: { access: 'public' },
  schema: { summary, querystring },
});

export default async function searchRoutes(app, { ctx }) {
  app.get(
    '/listings',
    forAnyone('Search active listings', listQuery),
    async ({ query, userId }) => {
      const { ids, nextCursor } = await findListingIds(ctx, query, userId);
      const rows = await selectListings(ctx)
        .where('listings.id', 'in', [0, ...ids])
        .execute();
      rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
      return presentListingPage(ctx, { rows, nextCursor }, { centre: query });
    },
  );

  app.get(
    '/listings/facets',
    forAnyone('Count listings by the values of each filter', facetsQuery),
    ({ query, userId }) => countFacets(ctx, query, userId),
  );

  app.get(
    '/listings/map',
    forAnyone('Pins for the listings within bounds', mapQuery),
    async ({ query, userId }) => ({ pins: await findPins(ctx, query, userId) }),
  );

  app.get(
    '/listings/nearby',
    forAnyone(
      'Count gear by radius, and name places that have some',
      filterQuery,
    ),
    ({ query, userId }) => findNearby(ctx, query, userId),
  );
}
