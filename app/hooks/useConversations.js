import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { currentUserId } from '../context/session';
import { api } from '../service/api';
import { queryClient } from '../service/queryClient';
import { chatKey, emptyThread, threadKey } from '../service/threads';
import { usePagedList } from './usePagedList';

export function useInbox(userId) {
  // No event tells of a sale or a block, so coming back to the tab asks again.
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries(
        { queryKey: chatKey(userId, 'inbox') },
        { cancelRefetch: false },
      );
    }, [userId]),
  );
  return usePagedList({
    queryKey: chatKey(userId, 'inbox'),
    path: '/conversations',
    persist: true,
  });
}

/** The listings that one can ask this person about. */
export const useSubjects = userId =>
  usePagedList({
    queryKey: ['listings', 'subjects', userId],
    path: `/users/${userId}/listings`,
  });

/** Gives `open(conversation)`, after which one can write at once, even offline. */
export function useOpenConversation() {
  const navigation = useNavigation();
  return useCallback(
    conversation => {
      queryClient.setQueryData(
        threadKey(currentUserId(), conversation.id),
        known => ({ ...(known ?? emptyThread()), conversation }),
      );
      navigation.navigate('Conversation', { id: conversation.id });
    },
    [navigation],
  );
}

function cachedConversationAbout({ listingId, userId }) {
  const me = currentUserId();
  const inbox = queryClient.getQueryData(chatKey(me, 'inbox'));
  const threads = queryClient.getQueriesData({
    queryKey: chatKey(me, 'thread'),
  });
  return [
    ...(inbox?.pages.flatMap(page => page.items) ?? []),
    ...threads.flatMap(([, thread]) => thread?.conversation ?? []),
  ].find(conversation =>
    listingId
      ? conversation.listingId === listingId
      : !conversation.listingId && conversation.other.id === userId,
  );
}

async function startConversation(subject) {
  try {
    return await api.post('/conversations', subject);
  } catch (error) {
    const known = error.isRetryable && cachedConversationAbout(subject);
    if (!known) {
      throw error;
    }
    return known;
  }
}

/** A mutation that takes `{listingId}` or `{userId}` and gives the conversation. */
export const useStartConversation = () =>
  useMutation({ mutationFn: startConversation });
