import { v4 as uuid } from 'uuid';
import { MINUTE } from '../../rules/limits';
import { backoff } from './backoff';
import { isPending, startConversation } from './conversations';
import { outboxStorage } from './outboxStorage';
import { uploadPhoto } from './uploadPhoto';

const PASSING = ['offline', 'unavailable', 'limit', 'unauthorized'];

// The phone's clock may be wrong, so a long wait is checked once a minute.
const waitAfter = (failures, { retryAt }) =>
  Math.min(
    MINUTE,
    retryAt ? Math.max(0, Date.parse(retryAt) - Date.now()) : 0,
  ) + backoff(failures);

/**
 * One account's unsent messages: stored first, then sent one at a time within each
 * conversation. An entry is {clientId, conversationId, queuedAt, text?, photo?,
 * photoKey?, failure?}; one with a `failure` code waits for `retry` or `discard`.
 * Its `conversation`, as last seen, lets Messages show it before the server has listed it.
 */
export function openOutbox({
  userId,
  socket,
  onChange,
  onStarted,
  onSent,
  onFailed,
}) {
  const storage = outboxStorage(userId);
  // By conversation: {isBusy, failures, timer}.
  const lanes = new Map();
  let entries = [];
  // By pending id: the id that the server gave.
  let started = {};
  let isStopped = false;
  let changes = Promise.resolve();

  /** Runs `change`, which gives the new entries, after all earlier ones. */
  function apply(change) {
    const done = changes.then(async () => {
      entries = await change();
      if (!isStopped) {
        onChange({ outbox: entries, started });
      }
    });
    changes = done.catch(() => {});
    return done;
  }

  const without = ({ clientId }) =>
    entries.filter(entry => entry.clientId !== clientId);

  function readdressed(entry) {
    const id = started[entry.conversationId];
    return id ? { ...entry, conversationId: id } : entry;
  }

  const append = draft =>
    apply(async () => {
      // Also the order after a restart, so it must grow even if the clock steps back.
      const queuedAt = Math.max(
        Date.now(),
        (entries.at(-1)?.queuedAt ?? 0) + 1,
      );
      const entry = readdressed({ ...draft, queuedAt });
      await storage.write(entry);
      return [...without(entry), entry];
    }).then(() => {
      drain(readdressed(draft).conversationId);
    });

  /** Stores what `edit` changes, oldest first, so that the order survives a crash halfway. */
  async function edited(edit) {
    const results = entries.map(edit);
    for (const result of results.filter((each, at) => each !== entries[at])) {
      await storage.write(result);
    }
    return results;
  }

  const amend = ({ clientId }, fields) =>
    apply(() =>
      edited(entry =>
        entry.clientId === clientId ? { ...entry, ...fields } : entry,
      ),
    );

  async function settle(pendingId, conversation) {
    if (!isStopped) {
      onStarted(conversation);
      await apply(() => {
        started = { ...started, [pendingId]: conversation.id };
        return edited(readdressed);
      });
      drain(conversation.id);
    }
  }

  const remove = entry =>
    apply(() => storage.remove(entry).then(() => without(entry)));

  /** Takes an entry one step further. Throws only what waiting may mend. */
  async function advance(entry) {
    const { conversationId, clientId, text, photo, photoKey } = entry;
    let message;
    try {
      if (isPending(conversationId)) {
        const conversation = await startConversation(conversationId);
        return await settle(conversationId, conversation);
      }
      if (photo && !photoKey) {
        const { key } = await uploadPhoto(photo.path);
        return await amend(entry, { photoKey: key });
      }
      const data = { conversationId, clientId, text, photoKey };
      message = await socket.sendMessage(data);
    } catch (error) {
      if (isStopped || PASSING.includes(error.code)) {
        throw error;
      }
      // The server drops an upload that has waited a week.
      if (error.fields?.photoKey) {
        return amend(entry, { photoKey: undefined });
      }
      await amend(entry, { failure: error.code ?? 'internal' });
      return onFailed(entry);
    }
    if (!isStopped) {
      onSent(message);
    }
    return remove(entry);
  }

  async function drain(conversationId) {
    const lane = lanes.get(conversationId) ?? { failures: 0 };
    lanes.set(conversationId, lane);
    const next = () =>
      !isStopped &&
      socket.isOpen() &&
      entries.find(
        entry => entry.conversationId === conversationId && !entry.failure,
      );
    if (lane.isBusy) {
      return;
    }
    lane.isBusy = true;
    clearTimeout(lane.timer);
    try {
      for (let entry = next(); entry; entry = next()) {
        await advance(entry);
        lane.failures = 0;
      }
    } catch (error) {
      lane.failures += 1;
      if (!isStopped) {
        const wait = waitAfter(lane.failures, error);
        lane.timer = setTimeout(() => drain(conversationId), wait);
      }
    }
    lane.isBusy = false;
  }

  const flush = () =>
    new Set(entries.map(entry => entry.conversationId)).forEach(drain);

  apply(storage.readAll).then(flush, console.warn);
  return {
    flush,
    /** Moves a pending conversation's messages, and any later ones, to the server's conversation. */
    settle,
    /** Resolves once the message, `{text}` or `{photo}`, is safe on the device. */
    add: (conversationId, content) =>
      append({ ...content, conversationId, clientId: uuid() }),
    /** A failed message goes again, behind those that are waiting. */
    retry: ({ failure, ...entry }) => append(entry),
    discard: remove,
    stop() {
      isStopped = true;
      lanes.forEach(lane => clearTimeout(lane.timer));
    },
  };
}
