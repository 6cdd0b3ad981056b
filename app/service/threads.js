import { PAGE_SIZE } from '../../rules/limits';
import { api } from './api';
import { queryClient } from './queryClient';

// More than this is neither kept for a closed thread nor fetched to fill a gap.
const KEPT_MESSAGES = 3 * PAGE_SIZE;

// A thread is {conversation, messages, through}. Its messages are oldest first, and
// none is missing between the first of them and the `seq` in `through`.

export const chatKey = (userId, ...parts) => ['chat', userId, ...parts];
export const threadKey = (userId, id) => chatKey(userId, 'thread', id);

export const emptyThread = conversation => ({
  conversation,
  messages: [],
  through: 0,
});

export function withMessages(thread, added) {
  const bySeq = new Map(
    [...thread.messages, ...added].map(message => [message.seq, message]),
  );
  let { through } = thread;
  while (bySeq.has(through + 1)) {
    through += 1;
  }
  const messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  return { ...thread, messages, through };
}

export const hasGap = ({ messages, through }) => messages.at(-1)?.seq > through;

const startingAfter = (thread, seq) => ({
  ...thread,
  messages: thread.messages.filter(message => message.seq > seq),
  through: Math.max(thread.through, seq),
});

export const trimmed = thread =>
  startingAfter(thread, thread.through - KEPT_MESSAGES);

const pageAfter = (id, after, signal) =>
  api.get(`/conversations/${id}/messages`, { after }, { signal });

/** Brings the cached thread up to date, fetching only what it lacks. */
export async function catchUp(userId, id, signal) {
  const conversation = await api.get(`/conversations/${id}`, {}, { signal });
  const cached = () =>
    queryClient.getQueryData(threadKey(userId, id)) ?? emptyThread();
  const { through } = cached();
  const { lastSeq } = conversation;
  const skips = through === 0 || lastSeq - through > KEPT_MESSAGES;
  const start = skips ? Math.max(0, lastSeq - PAGE_SIZE) : through;
  const fetched = [];
  for (let after = start; after < lastSeq; after += PAGE_SIZE) {
    fetched.push(...(await pageAfter(id, after, signal)).items);
  }
  // Read again: the socket may have added messages meanwhile.
  const thread = skips ? startingAfter(cached(), start) : cached();
  return { ...withMessages(thread, fetched), conversation };
}

/** Adds the page before the first message. `seq` has no holes, so it needs no cursor. */
export async function loadEarlier(userId, id) {
  const key = threadKey(userId, id);
  const firstSeq = thread => thread?.messages[0]?.seq;
  const before = firstSeq(queryClient.getQueryData(key));
  const { items } = await pageAfter(id, Math.max(0, before - 1 - PAGE_SIZE));
  queryClient.setQueryData(key, thread =>
    firstSeq(thread) === before ? withMessages(thread, items) : undefined,
  );
}
