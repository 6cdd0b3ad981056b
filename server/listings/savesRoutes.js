import { idParams } from '../../rules/schemas/fields.js';
import { centredPageQuery, MAX_SAVES } from '../../rules/schemas/people.js';
import {
  savedIds,
  savedListings,
  saveListing,
  unsaveListing,
} from './saves.js';

export default async function savesRoutes(app, { ctx }) {
  app.put(
    '/saves/:id',
    {
      schema: {
        summary: `Save a listing (at most ${MAX_SAVES})`,
        params: idParams,
      },
    },
    async ({ userId, params }, reply) => {
      await saveListing(ctx, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/saves/:id',
    { schema: { summary: 'Remove a saved listing', params: idParams } },
    async ({ userId, params }, reply) => {
      await unsaveListing(ctx, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/saves',
    {
      schema: {
        summary: 'Saved listings, with any drop in price',
        querystring: centredPageQuery,
      },
    },
    ({ userId, query }) => savedListings(ctx, userId, query),
  );

  app.get(
    '/me/saves/ids',
    { schema: { summary: 'The ids of all saved listings' } },
    async ({ userId }) => ({ ids: (await savedIds(ctx, userId)).map(String) }),
  );
}
