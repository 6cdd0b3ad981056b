import { basesQuery, directoryQuery } from '../../rules/schemas/people.js';
import { directoryPage } from '../listings/directoryPage.js';
import { mappedBases, MAX_MAPPED_BASES } from './bases.js';

export default async function directoryRoutes(app, { ctx }) {
  app.get(
    '/users',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Schools, shops and riders with gear, nearest first',
        querystring: directoryQuery,
      },
    },
    ({ userId, query }) => directoryPage(ctx, userId, query),
  );

  app.get(
    '/users/map',
    {
      config: { access: 'public' },
      schema: {
        summary: `Up to ${MAX_MAPPED_BASES} schools and shops in a map view`,
        querystring: basesQuery,
      },
    },
    ({ userId, query }) => mappedBases(ctx, userId, query),
  );
}
