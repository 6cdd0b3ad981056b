import {
  facetsQuery,
  filterQuery,
  listQuery,
  mapQuery,
} from '../../rules/filters.js';
import { languageOf } from '../translate.js';
import { cardPageText } from './cardPage.js';
import { countFacets } from './facets.js';
import { findListings } from './findListings.js';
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
    async ({ query, userId }, reply) => {
      const rows = await findListings(ctx, query, userId);
      reply.type('application/json; charset=utf-8');
      return cardPageText(ctx, rows, query);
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
    request =>
      findNearby(ctx, request.query, request.userId, languageOf(request)),
  );
}
