import {
  codeRequestSchema,
  codeVerifySchema,
  profileSchema,
  refreshSchema,
} from '../../rules/schemas/account.js';
import { isoTime } from '../db/values.js';
import { languageOf } from '../translate.js';
import {
  changeProfile,
  describeOwnUser,
  signIn,
} from '../workflows/ownAccount.js';
import { endSession, refreshSession } from './sessions.js';
import { redeemCode, sendCode } from './signInCodes.js';
import { findOrCreateUser, findUser } from './users.js';

const open = (summary, body) => ({
  config: { access: 'open' },
  schema: { summary, body },
});

export default async function accountRoutes(app, { ctx }) {
  app.post(
    '/auth/code/request',
    open('Mail a sign-in code', codeRequestSchema),
    async request => {
      const resendAt = await sendCode(ctx, {
        email: request.body.email,
        ip: request.ip,
        language: languageOf(request),
      });
      return { resendAt: isoTime(resendAt) };
    },
  );

  app.post(
    '/auth/code/verify',
    open('Sign in with a mailed code', codeVerifySchema),
    async request => {
      await redeemCode(ctx, { ...request.body, ip: request.ip });
      return signIn(
        ctx,
        await findOrCreateUser(ctx, {
          email: request.body.email,
          language: languageOf(request),
        }),
      );
    },
  );

  app.post(
    '/auth/refresh',
    open('Trade a refresh token for new tokens', refreshSchema),
    ({ body }) => refreshSession(ctx, body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this sign-in' } },
    async (request, reply) => {
      await endSession(ctx, request.sessionId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    { schema: { summary: 'The signed-in user' } },
    async ({ userId }) => describeOwnUser(ctx, await findUser(ctx, userId)),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: profileSchema } },
    async ({ userId, body }) =>
      describeOwnUser(ctx, await changeProfile(ctx, userId, body)),
  );
}
