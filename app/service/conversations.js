import { useChatStore } from '../context/chat';
import { api } from './api';
import { queryClient } from './queryClient';
import { chatKey, emptyThread, threadKey } from './threads';

// One can write before the server has heard of a conversation. Until then it is
// "pending", and its id says with whom it is and about which listing.
const PENDING_ID = /^to-([^-]+)(?:-([^-]+))?$/;

export const isPending = id => PENDING_ID.test(id);

/** Names a conversation by who and what it is about, so the name outlasts its pending id. */
export const topicOf = ({ other, listing }) =>
  listing ? `to-${other.id}-${listing.id}` : `to-${other.id}`;

function pendingConversation({ other, listing = null }) {
  const { id, displayName, avatarUrl } = other;
  const topic = topicOf({ other, listing });
  return {
    id: useChatStore.getState().started[topic] ?? topic,
    other: { id, displayName, avatarUrl },
    listing,
    lastSeq: 0,
    closed: null,
  };
}

/** The conversation with `other`, about a `listing` or none: the one this device knows, or a pending one. */
export function conversationAbout(userId, subject) {
  const inbox = queryClient.getQueryData(chatKey(userId, 'inbox'));
  const threads = queryClient.getQueriesData({
    queryKey: chatKey(userId, 'thread'),
    predicate: ({ queryKey }) => !isPending(queryKey.at(-1)),
  });
  const known = [
    ...(inbox?.pages.flatMap(page => page.items) ?? []),
    ...threads.flatMap(([, thread]) => thread?.conversation ?? []),
  ].find(each => topicOf(each) === topicOf(subject));
  return known ?? pendingConversation(subject);
}

/** Lets a conversation's screen show at once, even offline. */
export const rememberConversation = (userId, conversation) =>
  queryClient.setQueryData(threadKey(userId, conversation.id), known => ({
    ...(known ?? emptyThread()),
    conversation,
  }));

/** Gives the server's conversation, new or existing, for a pending id. */
export function startConversation(pendingId, signal) {
  const [, userId, listingId] = PENDING_ID.exec(pendingId);
  return api.post('/conversations', listingId ? { listingId } : { userId }, {
    signal,
  });
}
