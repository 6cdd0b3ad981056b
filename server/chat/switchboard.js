import { CLOSE, createLink } from './link.js';

export const HEARTBEAT_INTERVAL = 30_000;
export const MAX_SOCKETS_PER_USER = 10;

/** Keeps this process's sockets, and passes the hub's events on to them. */
export function openSwitchboard(ctx) {
  const linksByUser = new Map();
  const linksOf = userId => linksByUser.get(userId) ?? [];
  const allLinks = () => [...linksByUser.values()].flat();
  const closeAll = why => Promise.all(allLinks().map(link => link.close(why)));
  let isClosed = false;

  function remove(link) {
    const left = linksOf(link.userId).filter(other => other !== link);
    if (left.length > 0) {
      linksByUser.set(link.userId, left);
    } else {
      linksByUser.delete(link.userId);
    }
  }

  ctx.hub.on('frame', ({ userIds, event, data }) =>
    userIds.flatMap(linksOf).forEach(link => link.send(event, data)),
  );
  ctx.hub.on('sessionsEnded', ({ sessionIds }) => {
    const ended = new Set(sessionIds);
    allLinks()
      .filter(link => ended.has(link.sessionId))
      .forEach(link => link.close(CLOSE.signedOut));
  });
  ctx.hub.on('gap', () => closeAll(CLOSE.catchUp));
  const heartbeat = setInterval(
    () => allLinks().forEach(link => link.beat()),
    HEARTBEAT_INTERVAL,
  ).unref();

  return {
    add(socket, session, answer) {
      const link = createLink(ctx, socket, session, answer);
      if (isClosed) {
        link.close(CLOSE.shutdown);
        return;
      }
      const links = [...linksOf(link.userId), link];
      // The oldest gives way: most likely its phone has changed networks.
      if (links.length > MAX_SOCKETS_PER_USER) {
        links.shift().close(CLOSE.replaced);
      }
      linksByUser.set(link.userId, links);
      socket.once('close', () => remove(link));
      // The sign-in may have ended during the handshake, with no link yet to hear of it.
      link.isSignedIn().then(
        signedIn => signedIn || link.close(CLOSE.signedOut),
        () => link.close(CLOSE.catchUp),
      );
    },

    async close() {
      isClosed = true;
      clearInterval(heartbeat);
      await closeAll(CLOSE.shutdown);
    },
  };
}
