import websocket from '@fastify/websocket';
import { found } from '../refusal.js';
import { languageOf, translatorFor } from '../translate.js';
import { answerFrames } from './frames.js';
import { openSwitchboard } from './switchboard.js';

const MAX_FRAME_BYTES = 64 * 1024;
const HANDSHAKE_TIMEOUT = 10_000;

/**
 * Node lets go of a connection that asks for an upgrade, whatever its path, so one
 * that is refused would stay open for good. Returns the set of those not yet accepted.
 */
function watchHandshakes(app) {
  const pending = new Set();
  app.server.prependListener('upgrade', (request, connection) => {
    pending.add(connection);
    connection.once('close', () => pending.delete(connection));
    // An accepted socket clears this timeout.
    connection.setTimeout(HANDSHAKE_TIMEOUT, () => connection.destroy());
  });
  app.addHook('onResponse', async ({ raw: { socket } }) => {
    if (pending.has(socket)) {
      socket.destroySoon();
    }
  });
  app.addHook('preClose', async () =>
    pending.forEach(connection => connection.destroy()),
  );
  return pending;
}

export default async function socketRoutes(app, { ctx }) {
  const switchboard = openSwitchboard(ctx);
  const handshakes = watchHandshakes(app);

  await app.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      // The other subprotocol is the token, which must not be echoed.
      handleProtocols: offered => offered.has('bearer') && 'bearer',
    },
    // The socket closes itself, with a code that names the broken frame's fault.
    errorHandler: (error, socket, request) =>
      request.log.info({ code: error.code }, 'a socket broke'),
    preClose: switchboard.close,
  });

  const upgradesOnly = async request => found(request.ws);

  app.get(
    '/ws',
    { websocket: true, onRequest: upgradesOnly },
    (socket, request) => {
      handshakes.delete(request.raw.socket);
      const { userId, sessionId } = request;
      const t = translatorFor(languageOf(request));
      switchboard.add(socket, { userId, sessionId }, answerFrames(ctx, t));
    },
  );
}
