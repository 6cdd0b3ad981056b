import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox, useOpenConversation } from '../../hooks/useConversations';
import { useMe } from '../../hooks/useMe';
import {
  EmptyState,
  Header,
  OfflineBanner,
  PagedList,
  Screen,
} from '../shared';
import ChatSignInPrompt from './ChatSignInPrompt';
import InboxRow from './InboxRow';
import useStyles from './InboxRow.styles';

function Inbox({ userId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inbox = useInbox(userId);
  const open = useOpenConversation();
  const list = useRef(null);
  useScrollToTop(list);
  return (
    <PagedList
      ref={list}
      list={inbox}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <InboxRow
          conversation={item}
          unread={item.unread[userId]}
          onPress={() => open(item)}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.inbox.emptyTitle')}
          text={t('chat.inbox.emptyText')}
          actions={[
            {
              title: t('chat.inbox.findGear'),
              onPress: () => navigation.navigate('FeedTab'),
            },
          ]}
        />
      }
    />
  );
}

export default function InboxScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen header={<Header logo title={t('chat.title')} />} scroll={!me}>
      {me && <OfflineBanner />}
      {me ? <Inbox userId={me.id} /> : <ChatSignInPrompt />}
    </Screen>
  );
}
