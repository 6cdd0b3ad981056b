import { v4 as uuid } from 'uuid';
import { MINUTE } from '../../rules/limits';
import { backoff } from './backoff';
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
 */
export function openOutbox({ userId, socket, onChange, onSent, onFailed }) {
  const storage = outboxStorage(userId);
  // By conversation: {isBusy, failures, timer}.
  const lanes = new Map();
  let entries = [];
  let isStopped = false;
  let changes = Promise.resolve();

  /** Runs `change`, which gives the new entries, after all earlier ones. */
  function apply(change) {
    const done = changes.then(async () => {
      entries = await change();
      if (!isStopped) {
        onChange(entries);
      }
    });
    changes = done.catch(() => {});
    return done;
  }

  const without = ({ clientId }) =>
    entries.filter(entry => entry.clientId !== clientId);

  const append = draft =>
    apply(async () => {
      // Also the order after a restart, so it must grow even if the clock steps back.
      const queuedAt = Math.max(
        Date.now(),
        (entries.at(-1)?.queuedAt ?? 0) + 1,
      );
      const entry = { ...draft, queuedAt };
      await storage.write(entry);
      return [...without(entry), entry];
    }).then(() => {
      drain(draft.conversationId);
    });

  const replace = changed =>
    apply(async () => {
      await storage.write(changed);
      return entries.map(entry =>
        entry.clientId === changed.clientId ? changed : entry,
      );
    });

  const remove = entry =>
    apply(() => storage.remove(entry).then(() => without(entry)));

  /** Takes an entry one step further. Throws only what waiting may mend. */
  async function advance(entry) {
    const { conversationId, clientId, text, photo, photoKey } = entry;
    let message;
    try {
      if (photo && !photoKey) {
        const { key } = await uploadPhoto(photo.path);
        return await replace({ ...entry, photoKey: key });
      }
      const data = { conversationId, clientId, text, photoKey };
      message = await socket.sendMessage(data);
    } catch (error) {
      if (isStopped || PASSING.includes(error.code)) {
        throw error;
      }
      // The server drops an upload that has waited a week.
      if (error.fields?.photoKey) {
        return replace({ ...entry, photoKey: undefined });
      }
      await replace({ ...entry, failure: error.code ?? 'internal' });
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
