import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useMarkRead, useThread } from '../../hooks/useThread';
import RatePrompt from '../people/RatePrompt';
import ReportSheet from '../report/ReportSheet';
import {
  ActionSheet,
  Banner,
  ErrorState,
  Header,
  IconButton,
  LoadingState,
  OfflineBanner,
  Screen,
} from '../shared';
import ChatSignInPrompt from './ChatSignInPrompt';
import Composer from './Composer';
import useStyles from './ConversationScreen.styles';
import { nameOf, reasonOf } from './labels';
import ListingHeader from './ListingHeader';
import MessageList from './MessageList';

/** The one-tap first message, for someone who has not yet written about an active listing. */
function openerOf({ conversation: { listing, lastSeq }, messages, unsent }) {
  const isBlank = lastSeq === 0 && messages.length + unsent.length === 0;
  return isBlank && listing?.status === 'active' ? listing.type : null;
}

function Conversation({ userId, thread }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversation, messages } = thread;
  const { other, listing, closed } = conversation;
  const list = useRef(null);
  const [isAtEnd, setAtEnd] = useState(true);
  const [menuOpen, setMenuOpen] = useState(false);
  const [reportedId, setReportedId] = useState(null);
  useMarkRead(thread, isAtEnd);

  const lastIncoming = messages.findLast(({ senderId }) => senderId !== userId);
  const actions = [
    closed !== 'gone' && {
      label: t('chat.thread.profile'),
      icon: 'person-outline',
      onPress: () => navigation.navigate('User', { id: other.id }),
    },
    lastIncoming && {
      label: t('chat.thread.reportLatest'),
      subtitle: t('chat.thread.reportHint'),
      icon: 'flag-outline',
      danger: true,
      onPress: () => setReportedId(lastIncoming.id),
    },
  ];

  return (
    <Screen
      header={
        <Header
          title={nameOf(t, other)}
          subtitle={listing ? undefined : t('chat.general')}
          right={
            actions.some(Boolean) && (
              <IconButton
                variant="header"
                icon="ellipsis-vertical"
                label={t('chat.thread.more')}
                onPress={() => setMenuOpen(true)}
              />
            )
          }
        />
      }
      footer={
        closed ? (
          <Banner tone="warning" text={reasonOf(t, closed)} />
        ) : (
          <Composer
            conversationId={conversation.id}
            opener={openerOf(thread)}
            onSent={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        )
      }
    >
      {listing && <ListingHeader listing={listing} />}
      {listing && (
        <View style={styles.strip}>
          <RatePrompt listing={listing} other={other} />
        </View>
      )}
      <OfflineBanner text={t('chat.thread.offline')} />
      <MessageList
        ref={list}
        userId={userId}
        thread={thread}
        onAtEnd={setAtEnd}
        onReport={setReportedId}
      />
      <ActionSheet
        visible={menuOpen}
        title={nameOf(t, other)}
        actions={actions}
        onClose={() => setMenuOpen(false)}
      />
      <ReportSheet
        target={reportedId && { type: 'message', id: reportedId }}
        onClose={() => setReportedId(null)}
      />
    </Screen>
  );
}

function Frame({ children }) {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<Header title={t('chat.title')} />}>
      {children}
    </Screen>
  );
}

function LoadedConversation({ userId, id }) {
  const thread = useThread(userId, id);
  if (thread.conversation) {
    return <Conversation userId={userId} thread={thread} />;
  }
  return (
    <Frame>
      {thread.error ? (
        <ErrorState error={thread.error} onRetry={thread.refetch} />
      ) : (
        <LoadingState />
      )}
    </Frame>
  );
}

export default function ConversationScreen({ route }) {
  const me = useMe();
  return me ? (
    <LoadedConversation userId={me.id} id={route.params.id} />
  ) : (
    <Frame>
      <ChatSignInPrompt />
    </Frame>
  );
}
