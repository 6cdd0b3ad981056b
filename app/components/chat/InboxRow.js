import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, Badge, ListingThumb, Text, Touchable } from '../shared';
import useStyles from './InboxRow.styles';
import { dayLabel, isSameDay, nameOf, previewOf, subjectOf } from './labels';
import StatusBadge from './StatusBadge';

const PICTURE_SIZE = 60;

export default function InboxRow({ conversation, unread, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { other, listing, lastMessageAt } = conversation;
  const when = isSameDay(lastMessageAt, Date.now())
    ? format.time(lastMessageAt)
    : dayLabel(t, format, lastMessageAt);
  const isUnread = unread > 0;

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
            color={isUnread ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.grows}
          >
            {previewOf(t, conversation)}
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
