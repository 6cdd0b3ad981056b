import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { api } from '../service/api';
import { startLiveChat } from '../service/liveChat';
import { useMe } from './useMe';

const showsMessage = (route, { conversationId }) =>
  route?.name === 'Messages' ||
  (route?.name === 'Conversation' && route.params.id === conversationId);

/**
 * Mounted once, outside the screens: runs the account's live chat. Gives the
 * `conversation` of the latest message that arrived out of sight, and `dismiss`.
 */
export function useLiveChat() {
  const userId = useMe()?.id;
  const navigation = useNavigation();
  const [incoming, setIncoming] = useState(null);
  const [conversation, setConversation] = useState(null);
  const dismiss = useCallback(() => setConversation(null), []);

  useEffect(() => {
    if (userId) {
      return startLiveChat(userId, message => {
        if (!showsMessage(navigation.getCurrentRoute(), message)) {
          setIncoming(message);
        }
      });
    }
  }, [userId, navigation]);

  useEffect(() => {
    if (incoming) {
      const request = new AbortController();
      const { signal } = request;
      api
        .get(`/conversations/${incoming.conversationId}`, {}, { signal })
        // Without the banner, the tab's badge still tells of the message.
        .then(setConversation, () => {});
      return () => request.abort();
    }
  }, [incoming]);

  return { conversation, dismiss };
}
