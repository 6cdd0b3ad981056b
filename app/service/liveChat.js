import { focusManager, onlineManager } from '@tanstack/react-query';
import { resetChatStore, useChatStore } from '../context/chat';
import { onAccountChange } from '../context/session';
import { rememberConversation } from './conversations';
import { openOutbox } from './outbox';
import { listingKey, queryClient } from './queryClient';
import { keepSocket } from './socket';
import { chatKey, hasGap, threadKey, withMessages } from './threads';

const dueAgain = new Set();
let running = null;

/** Fetches anew. A request under way may predate the news, so one more follows it. */
async function refresh(queryKey) {
  const name = queryKey.join();
  const invalidate = () =>
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  if (dueAgain.has(name)) {
    return;
  }
  if (queryClient.isFetching({ queryKey })) {
    dueAgain.add(name);
    await invalidate();
    dueAgain.delete(name);
  }
  await invalidate();
}

function acceptMessage(userId, message) {
  const key = threadKey(userId, message.conversationId);
  const thread = queryClient.setQueryData(
    key,
    known => known && withMessages(known, [message]),
  );
  // No event tells of a listing that expired or was hidden, so the other's message is a cue to ask.
  if (!thread || hasGap(thread) || message.senderId !== userId) {
    refresh(key);
  }
  refresh(chatKey(userId, 'inbox'));
}

function acceptUnread(userId, { total }) {
  const queryKey = chatKey(userId, 'unread');
  queryClient.setQueryData(queryKey, { total });
  if (queryClient.isFetching({ queryKey })) {
    refresh(queryKey);
  }
  refresh(chatKey(userId, 'inbox'));
}

/**
 * Runs the account's socket and outbox, and keeps the cache in step with them.
 * `onIncoming` gets each live message from someone else. Returns the way to stop.
 */
export function startLiveChat(userId, onIncoming) {
  const socket = keepSocket({
    onOpen() {
      outbox.flush();
      ['inbox', 'unread', 'thread'].forEach(part =>
        refresh(chatKey(userId, part)),
      );
      refresh(['listings', 'matches']);
    },
    onEvent(event, data) {
      if (event === 'message:new') {
        acceptMessage(userId, data);
        if (data.senderId !== userId) {
          onIncoming(data);
        }
      } else if (event === 'unread:update') {
        acceptUnread(userId, data);
      } else if (event === 'listing:update') {
        ['inbox', 'thread'].forEach(part => refresh(chatKey(userId, part)));
        refresh(listingKey(data.listingId));
      } else if (event === 'matches:new') {
        refresh(['listings', 'matches']);
      }
    },
  });
  const outbox = openOutbox({
    userId,
    socket,
    onChange: useChatStore.setState,
    onStarted(conversation) {
      rememberConversation(userId, conversation);
      refresh(chatKey(userId, 'inbox'));
    },
    onSent: message => acceptMessage(userId, message),
    onFailed: entry => refresh(threadKey(userId, entry.conversationId)),
  });

  const wakeIf = isBack => isBack && socket.wake();
  const stops = [
    socket.stop,
    outbox.stop,
    onlineManager.subscribe(wakeIf),
    focusManager.subscribe(wakeIf),
    // At once, not with the next render: by then the token is someone else's.
    onAccountChange(stop),
  ];
  function stop() {
    stops.forEach(end => end());
    if (running === outbox) {
      running = null;
      resetChatStore();
    }
  }
  running = outbox;
  return stop;
}

/** The signed-in account's outbox. */
export const currentOutbox = () => running;
