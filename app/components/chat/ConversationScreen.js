import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { useSettledId, useThread } from '../../hooks/useThread';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  Screen,
} from '../shared';
import ChatSignInPrompt from './ChatSignInPrompt';
import Conversation from './Conversation';

function Frame({ children }) {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<Header title={t('chat.title')} />}>
      {children}
    </Screen>
  );
}

function Failure({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return error.isRetryable ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.thread.missing')}
      text={
        error.code === 'not_found'
          ? t('chat.thread.missingText')
          : error.message
      }
      actions={[
        {
          title: t('chat.thread.toInbox'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Messages' }),
        },
      ]}
    />
  );
}

function LoadedConversation({ userId, routeId }) {
  const navigation = useNavigation();
  const id = useSettledId(routeId);
  const thread = useThread(userId, id);
  useEffect(() => {
    if (id !== routeId) {
      navigation.setParams({ id });
    }
  }, [navigation, id, routeId]);

  if (thread.conversation) {
    return <Conversation userId={userId} thread={thread} />;
  }
  return (
    <Frame>
      {thread.error ? (
        <Failure error={thread.error} onRetry={thread.refetch} />
      ) : (
        <LoadingState />
      )}
    </Frame>
  );
}

export default function ConversationScreen({ route }) {
  const me = useMe();
  return me ? (
    <LoadedConversation userId={me.id} routeId={route.params.id} />
  ) : (
    <Frame>
      <ChatSignInPrompt />
    </Frame>
  );
}
