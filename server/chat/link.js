import { MINUTE } from '../../rules/limits.js';

export const CLOSE = {
  shutdown: [1001, 'The server is stopping'],
  flood: [1008, 'Too many frames'],
  catchUp: [1013, 'Events may have been missed'],
  signedOut: [4401, 'The sign-in has ended'],
  replaced: [4429, 'Too many sockets for one user'],
};

const MAX_WAITING_FRAMES = 32;
const MAX_UNSENT_BYTES = 4 * 2 ** 20;
const FRAMES_PER_MINUTE = 600;
const CLOSING_TIME = 2000;

/** One open socket of a signed-in user. It hands its frames to `answer` one at a time. */
export function createLink(ctx, socket, { userId, sessionId }, answer) {
  let work = Promise.resolve();
  let waiting = 0;
  let isAlive = true;
  let closing;
  let minute = { endsAt: 0, frames: 0 };
  const isOpen = () => socket.readyState === socket.OPEN;

  const link = {
    userId,
    sessionId,

    send(event, data) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
        socket.terminate();
      } else if (isOpen()) {
        socket.send(JSON.stringify({ event, data }));
      }
    },

    /** Resolves once the frame under way is finished. Frames behind it are dropped unanswered. */
    close([code, reason]) {
      socket.close(code, reason);
      closing ??= setTimeout(() => socket.terminate(), CLOSING_TIME);
      return work;
    },

    /** Ends a socket that has been silent since the last beat. */
    beat() {
      if (isAlive) {
        isAlive = false;
        socket.ping();
      } else {
        socket.terminate();
      }
    },

    /** Counts a frame of any kind. Past the limit, returns when the count starts again. */
    countFrame() {
      const now = ctx.clock.now();
      if (minute.endsAt <= now) {
        minute = { endsAt: now + MINUTE, frames: 0 };
      }
      minute.frames += 1;
      const floods =
        ctx.config.limitsRates && minute.frames > FRAMES_PER_MINUTE;
      return floods ? minute.endsAt : null;
    },

    isSignedIn: () =>
      ctx.db
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', sessionId)
        .executeTakeFirst()
        .then(Boolean),
  };

  socket.once('close', () => clearTimeout(closing));
  // The library answers each ping by itself, also to a peer that never reads.
  socket.on('ping', () => link.countFrame() && socket.terminate());
  socket.on('pong', () => {
    isAlive = true;
  });
  socket.on('message', bytes => {
    waiting += 1;
    // A sender that runs ahead is made to wait, so none of its frames is lost or overtaken.
    if (waiting >= MAX_WAITING_FRAMES) {
      socket.pause();
    }
    work = work.then(async () => {
      isAlive = true;
      if (isOpen()) {
        await answer(link, bytes);
        // SQLite answers without yielding, so other clients need their turn here.
        await new Promise(setImmediate);
      }
      waiting -= 1;
      if (waiting === 0) {
        socket.resume();
      }
    });
  });
  return link;
}
