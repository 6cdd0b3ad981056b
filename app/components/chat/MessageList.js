import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, View } from 'react-native';
import { PhotoViewer } from '../../device/PhotoViewer';
import { useFormat } from '../../hooks/useFormat';
import { usePhotoHeaders } from '../../hooks/useThread';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Text,
} from '../shared';
import Bubble from './Bubble';
import { dayLabel, isSameDay, nameOf } from './labels';
import useStyles from './MessageList.styles';

const NEAR_END = 120;
// Someone reading further up is not moved by a new message; at the end, the list follows.
const KEEP_PLACE = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_END,
};

/** Sent and unsent messages as rows, newest first. A message keeps its key when it is sent. */
function rowsOf(userId, messages, unsent) {
  const all = [...messages, ...unsent].map(message => {
    const { senderId = userId, clientId, sentAt, queuedAt } = message;
    return {
      key: `${senderId}:${clientId}`,
      message,
      isOwn: senderId === userId,
      time: sentAt ?? queuedAt,
    };
  });
  return all
    .map((row, index) => ({
      ...row,
      startsDay: index === 0 || !isSameDay(all[index - 1].time, row.time),
    }))
    .reverse();
}

function Earlier({ earlier }) {
  const { t } = useTranslation();
  if (earlier.error) {
    return (
      <Banner
        tone="danger"
        text={earlier.error.message}
        action={{ title: t('common.retry'), onPress: earlier.load }}
      />
    );
  }
  return earlier.exist ? (
    <Button
      compact
      variant="plain"
      title={t('chat.thread.earlier')}
      loading={earlier.isLoading}
      onPress={earlier.load}
    />
  ) : null;
}

function NoMessages({ thread: { conversation, error, refetch }, isClosed }) {
  const { t } = useTranslation();
  if (conversation.lastSeq > 0) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }
  return isClosed ? (
    <EmptyState icon="chatbubbles-outline" title={t('chat.inbox.nothingYet')} />
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.thread.startTitle', {
        name: nameOf(t, conversation.other),
      })}
      text={t('chat.thread.startText')}
    />
  );
}

export default function MessageList({
  ref,
  userId,
  thread,
  isClosed,
  onAtEnd,
  onHold,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const photoHeaders = usePhotoHeaders();
  const [viewed, setViewed] = useState(null);
  const { messages, unsent, earlier } = thread;
  const rows = useMemo(
    () => rowsOf(userId, messages, unsent),
    [userId, messages, unsent],
  );

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <NoMessages thread={thread} isClosed={isClosed} />
      </ScrollView>
    );
  }
  return (
    <>
      <FlatList
        ref={ref}
        testID="messages"
        inverted
        tabIndex={0}
        data={rows}
        extraData={photoHeaders}
        initialNumToRender={20}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        // An iPhone's keyboard has no key that closes it.
        keyboardDismissMode={Platform.select({ ios: 'on-drag' })}
        maintainVisibleContentPosition={KEEP_PLACE}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          onAtEnd(nativeEvent.contentOffset.y < NEAR_END)
        }
        onEndReached={() => {
          if (earlier.exist && !earlier.isLoading && !earlier.error) {
            earlier.load();
          }
        }}
        ListFooterComponent={<Earlier earlier={earlier} />}
        renderItem={({ item }) => (
          <View>
            {item.startsDay && (
              <View style={styles.day}>
                <Text variant="small" weight="600" color="text">
                  {dayLabel(t, format, item.time)}
                </Text>
              </View>
            )}
            <Bubble
              message={item.message}
              isOwn={item.isOwn}
              photoHeaders={photoHeaders}
              onViewPhoto={setViewed}
              onHold={onHold}
            />
          </View>
        )}
      />
      <PhotoViewer
        visible={Boolean(viewed)}
        photos={viewed ? [viewed] : []}
        index={0}
        closeLabel={t('common.close')}
        onClose={() => setViewed(null)}
      />
    </>
  );
}
