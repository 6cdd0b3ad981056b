import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox, useOpenConversation } from '../../hooks/useConversations';
import { useMe } from '../../hooks/useMe';
import {
  EmptyState,
  Header,
  OfflineBanner,
  PagedList,
  Screen,
  Segmented,
} from '../shared';
import ChatSignInPrompt from './ChatSignInPrompt';
import InboxRow from './InboxRow';
import useStyles from './InboxRow.styles';

// Fewer conversations fit on the screen, and need no filter.
const FILTER_FROM = 5;

function Inbox({ userId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState('all');
  const inbox = useInbox(userId, filter);
  const open = useOpenConversation();
  const list = useRef(null);
  useScrollToTop(list);
  return (
    <PagedList
      ref={list}
      list={inbox}
      contentContainerStyle={styles.list}
      header={
        inbox.total >= FILTER_FROM || filter !== 'all' ? (
          <Segmented
            label={t('chat.inbox.show')}
            value={filter}
            onChange={setFilter}
            options={inbox.filters.map(value => ({
              value,
              label: t(`chat.inbox.filter.${value}`),
            }))}
          />
        ) : null
      }
      renderItem={({ item }) => (
        <InboxRow row={item} onPress={() => open(item.conversation)} />
      )}
      empty={
        filter !== 'all' ? (
          <EmptyState
            icon="checkmark-done-outline"
            title={t(`chat.inbox.none.${filter}`)}
          />
        ) : (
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
        )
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
