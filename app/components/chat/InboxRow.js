import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import {
  Avatar,
  Badge,
  ListingThumb,
  StatusBadge,
  Text,
  Touchable,
} from '../shared';
import useStyles from './InboxRow.styles';
import { dayLabel, isSameDay, nameOf, previewOf, subjectOf } from './labels';

const PICTURE_SIZE = 60;

/** The row's last line. What is not yet sent matters more than what was, unless news waits. */
function lastLineOf(t, { conversation, unread, unsent, typed }) {
  const text = unsent?.text ?? t('chat.photo');
  if (unsent?.failure) {
    return { text: t('chat.inbox.failed', { text }), color: 'danger' };
  }
  if (unread > 0) {
    return { text: previewOf(t, conversation), color: 'text' };
  }
  if (typed) {
    return { text: t('chat.inbox.draft', { text: typed }), color: 'accent' };
  }
  return {
    text: unsent
      ? t('chat.inbox.waiting', { text })
      : previewOf(t, conversation),
    color: 'muted',
  };
}

export default function InboxRow({ row, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { conversation, time, unread } = row;
  const { other, listing } = conversation;
  const when = isSameDay(time, Date.now())
    ? format.time(time)
    : dayLabel(t, format, time);
  const isUnread = unread > 0;
  const lastLine = lastLineOf(t, row);

  return (
    <Touchable testID="conversation-row" onPress={onPress} style={styles.row}>
      {listing ? (
        <View>
          <ListingThumb listing={listing} size={PICTURE_SIZE} />
          <View style={styles.person}>
            <Avatar user={other} size={26} />
          </View>
        </View>
      ) : (
        <Avatar user={other} size={PICTURE_SIZE} />
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text weight="700" numberOfLines={1} style={styles.grows}>
            {nameOf(t, other)}
          </Text>
          <Text variant="small" color={isUnread ? 'accent' : 'muted'}>
            {when}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            color="text"
            numberOfLines={1}
            style={styles.grows}
          >
            {subjectOf(t, conversation)}
          </Text>
          <StatusBadge listing={listing} />
        </View>
        <View style={styles.line}>
          <Text
            variant="label"
            weight={isUnread ? '600' : '400'}
            color={lastLine.color}
            numberOfLines={1}
            style={styles.grows}
          >
            {lastLine.text}
          </Text>
          {isUnread && (
            <View
              role="img"
              aria-label={t('chat.inbox.unread', { count: unread })}
            >
              <Badge count={unread} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}
