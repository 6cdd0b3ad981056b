import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { PAGE_SIZE } from '../../rules/limits';
import { useChatStore } from '../context/chat';
import { currentUserId } from '../context/session';
import { typedTextsOf } from '../context/typedTexts';
import {
  conversationAbout,
  rememberConversation,
} from '../service/conversations';
import { INBOX_FILTERS, inboxRows } from '../service/inboxRows';
import { queryClient } from '../service/queryClient';
import { chatKey } from '../service/threads';
import { usePagedList } from './usePagedList';

/** A paged list of the `inboxRows` that pass one of its `filters`. `total` counts all that are loaded. */
export function useInbox(userId, filter) {
  // No event tells of a block or a deleted account, so coming back to the tab asks again.
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries(
        { queryKey: chatKey(userId, 'inbox') },
        { cancelRefetch: false },
      );
    }, [userId]),
  );
  const list = usePagedList({
    queryKey: chatKey(userId, 'inbox'),
    path: '/conversations',
    persist: true,
  });
  const outbox = useChatStore(chat => chat.outbox);
  const texts = useStore(typedTextsOf(userId), typed => typed.texts);
  const rows = useMemo(
    () => inboxRows(userId, list.items, outbox, texts),
    [userId, list.items, outbox, texts],
  );
  const items = rows.filter(INBOX_FILTERS[filter]);

  // A page may hold nothing that passes, and then no scrolling asks for the next.
  const isShort = items.length < PAGE_SIZE / 2 && list.hasMore && !list.error;
  const isFetching = useIsFetching({ queryKey: chatKey(userId, 'inbox') }) > 0;
  useEffect(() => {
    if (isShort && !isFetching) {
      list.loadMore();
    }
  });
  return {
    ...list,
    items,
    filters: Object.keys(INBOX_FILTERS),
    total: rows.length,
    isLoading: list.isLoading || isShort,
  };
}

/** Gives `open(conversation)`, after which one can write at once, even offline. */
export function useOpenConversation() {
  const navigation = useNavigation();
  return useCallback(
    conversation => {
      rememberConversation(currentUserId(), conversation);
      navigation.navigate('Conversation', { id: conversation.id });
    },
    [navigation],
  );
}

/** Gives `writeTo(other, listing?)`, which opens that conversation without waiting for the server. */
export function useWriteTo() {
  const open = useOpenConversation();
  return (other, listing) =>
    open(conversationAbout(currentUserId(), { other, listing }));
}
