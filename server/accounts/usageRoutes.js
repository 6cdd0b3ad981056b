import { HOUR } from '../../rules/limits.js';
import { usageEventSchema } from '../../rules/schemas/usage.js';
import { spend } from '../db/rateLimit.js';
import { recordUsage } from './usage.js';

const EVENT_LIMIT = { name: 'usage events', max: 1000, window: HOUR };

export default async function usageRoutes(app, { ctx }) {
  app.post(
    '/usage',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Record a usage event that the user has agreed to send',
        body: usageEventSchema,
      },
    },
    async ({ userId, ip, body }, reply) => {
      await spend(ctx, EVENT_LIMIT, userId ?? ip);
      await recordUsage(ctx, userId, body);
      return reply.code(204).send();
    },
  );
}
