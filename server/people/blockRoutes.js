import { idParams, pageQuery } from '../../rules/schemas/fields.js';
import { MAX_BLOCKS } from '../../rules/schemas/people.js';
import { blockUser } from '../workflows/blockUser.js';
import { blockedPeople, removeBlock } from './blocks.js';

export default async function blockRoutes(app, { ctx }) {
  app.put(
    '/blocks/:id',
    {
      schema: {
        summary: `Block a person (at most ${MAX_BLOCKS})`,
        params: idParams,
      },
    },
    async ({ userId, params }, reply) => {
      await blockUser(ctx, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:id',
    { schema: { summary: 'Unblock a person', params: idParams } },
    async ({ userId, params }, reply) => {
      await removeBlock(ctx, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/blocks',
    { schema: { summary: 'Whom the caller blocks', querystring: pageQuery } },
    ({ userId, query }) => blockedPeople(ctx, userId, query),
  );
}
