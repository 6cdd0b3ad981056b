import { sessionFinder } from '../accounts/sessions.js';
import { findUser, isModerator } from '../accounts/users.js';
import { Refusal } from '../refusal.js';

function tokenOf({ headers }) {
  // Browsers cannot set a header on a WebSocket, so they send subprotocols.
  const offered = headers.authorization ?? headers['sec-websocket-protocol'];
  return offered && (/^bearer[ ,]+(\S+)$/i.exec(offered)?.[1] ?? offered);
}

/**
 * Sets `request.userId` and `request.sessionId`. A route needs sign-in unless its
 * `config.access` is "open" (tokens are ignored) or "public" (visitors welcome,
 * but a token must be good); "moderator" asks for more.
 */
export function guardRoutes(app, ctx) {
  const sessionOf = sessionFinder(ctx);
  app.decorateRequest('userId', null);
  app.decorateRequest('sessionId', null);

  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    const token = tokenOf(request);
    if (request.is404 || access === 'open' || (access === 'public' && !token)) {
      return;
    }
    const session = token && (await sessionOf(token));
    if (!session) {
      throw new Refusal('unauthorized');
    }
    request.userId = session.user_id;
    request.sessionId = session.id;
    if (
      access === 'moderator' &&
      !isModerator(ctx, await findUser(ctx, session.user_id))
    ) {
      throw new Refusal('forbidden');
    }
  });
}
