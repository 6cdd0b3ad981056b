import { z } from 'zod';
import { HOUR } from '../../rules/limits.js';
import { spend } from '../db/rateLimit.js';
import { languageOf } from '../translate.js';
import { signIn } from '../workflows/ownAccount.js';
import { userOfIdentity } from './socialIdentities.js';
import { SOCIAL_PROVIDERS, verifySocialToken } from './socialTokens.js';

const TRIES_PER_IP = { name: 'social tries by ip', max: 200, window: HOUR };

export default async function socialRoutes(app, { ctx }) {
  app.post(
    '/auth/social',
    {
      config: { access: 'open' },
      schema: {
        summary: 'Sign in with an identity token from Google or Apple',
        body: z.object({
          provider: z.enum(SOCIAL_PROVIDERS),
          token: z.string().max(8000),
          nonce: z.string().max(300).nullish(),
        }),
      },
    },
    async request => {
      await spend(ctx, TRIES_PER_IP, request.ip);
      const identity = await verifySocialToken(ctx, request.body);
      return signIn(
        ctx,
        await userOfIdentity(ctx, identity, languageOf(request)),
      );
    },
  );
}
