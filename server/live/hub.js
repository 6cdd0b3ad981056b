import { EventEmitter } from 'node:events';
import { listenToPostgres, notifyPostgres } from './postgres.js';

/**
 * Carries events to every server process. The hub emits:
 * - "frame" {userIds, event, data}: for those users' sockets;
 * - "sessionsEnded" {sessionIds};
 * - "gap": events may have been missed, so sockets must catch up.
 */
export async function openHub({ databaseUrl }, log) {
  const hub = new EventEmitter();
  hub.close = databaseUrl
    ? await listenToPostgres(databaseUrl, hub, log)
    : async () => {};
  return hub;
}

/** Announces `detail` to every process once the transaction `tx` has committed. */
export async function announce(tx, topic, detail) {
  if (tx.config.databaseUrl) {
    await notifyPostgres(tx.db, topic, detail);
  } else {
    tx.afterCommit.push(() => tx.hub.emit(topic, detail));
  }
}

/** Sends `{event, data}` to all sockets of these users, after the commit. */
export const sendToUsers = (tx, userIds, event, data) =>
  announce(tx, 'frame', { userIds, event, data });
