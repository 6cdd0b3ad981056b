import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useChatStore } from '../context/chat';
import { api } from '../service/api';
import { isPending, startConversation } from '../service/conversations';
import { currentOutbox } from '../service/liveChat';
import { queryClient } from '../service/queryClient';
import { accessToken } from '../service/session';
import {
  catchUp,
  emptyThread,
  loadEarlier,
  threadKey,
  trimmed,
} from '../service/threads';

const NONE = [];

// Asking on opening shows earlier messages, or a refusal, before anything is typed.
async function start(pendingId, signal) {
  const conversation = await startConversation(pendingId, signal);
  await currentOutbox().settle(pendingId, conversation);
  return emptyThread(conversation);
}

/** The server's id for a pending conversation that has been started, or else `id`. */
export const useSettledId = id =>
  useChatStore(({ started }) => started[id] ?? id);

/** A conversation with its messages, oldest first, and the account's unsent ones behind them. */
export function useThread(userId, id) {
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: threadKey(userId, id),
    queryFn: ({ signal }) =>
      isPending(id) ? start(id, signal) : catchUp(userId, id, signal),
    staleTime: 0,
    // Not while the listing or a profile lies on top; coming back fetches again.
    enabled: useIsFocused(),
    meta: { persist: !isPending(id) },
  });
  const earlier = useMutation({ mutationFn: () => loadEarlier(userId, id) });
  useEffect(
    () => () => {
      queryClient.setQueryData(
        threadKey(userId, id),
        thread => thread && trimmed(thread),
      );
    },
    [userId, id],
  );

  const messages = data?.messages ?? NONE;
  const outbox = useChatStore(chat => chat.outbox);
  const unsent = useMemo(() => {
    // A message whose ack was lost is in both.
    const arrived = new Set(
      messages
        .filter(message => message.senderId === userId)
        .map(message => message.clientId),
    );
    return outbox.filter(
      entry => entry.conversationId === id && !arrived.has(entry.clientId),
    );
  }, [messages, outbox, userId, id]);

  return {
    conversation: data?.conversation,
    messages,
    unsent,
    through: data?.through ?? 0,
    updatedAt: dataUpdatedAt,
    error,
    refusal: isPending(id) && error && !error.isRetryable ? error : null,
    refetch,
    earlier: {
      exist: messages[0]?.seq > 1,
      isLoading: earlier.isPending,
      error: earlier.error,
      load: () => earlier.mutate(),
    },
  };
}

const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Marks the thread read, but only while its end is really before the user's eyes. */
export function useMarkRead(thread, isAtEnd) {
  const { conversation, messages, through, updatedAt } = thread;
  const isFocused = useIsFocused();
  const inView = useInForeground() && isFocused && isAtEnd;
  const marked = useRef(0);
  const { mutate } = useMutation({
    mutationFn: body =>
      api.post(`/conversations/${conversation.id}/read`, body),
    onError() {
      marked.current = 0;
    },
  });
  const lastIncoming = messages.findLast(
    ({ senderId }) => senderId === conversation.other.id,
  );
  // Own messages need no mark, unless the other's last one lies before them all.
  const seq = Math.min(through, (lastIncoming ?? messages[0])?.seq ?? 0);
  // After a failure, `updatedAt` brings the next try: the catch-up on reconnecting.
  useEffect(() => {
    if (inView && seq > marked.current) {
      marked.current = seq;
      mutate({ seq });
    }
  }, [inView, seq, updatedAt, mutate]);
}

/** What a request for a message's photo must carry. It changes as the token is renewed. */
export function usePhotoHeaders() {
  const token = accessToken();
  return useMemo(() => ({ Authorization: `Bearer ${token}` }), [token]);
}
