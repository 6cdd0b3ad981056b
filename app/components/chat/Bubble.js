import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CachedImage } from '../../device/CachedImage';
import { useFormat } from '../../hooks/useFormat';
import { absoluteUrl } from '../../hooks/useMediaUrl';
import { useOutbox } from '../../hooks/useOutbox';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Button, Icon, Text, Touchable } from '../shared';
import useStyles from './Bubble.styles';
import { reasonOf } from './labels';

const MARKS = { sending: 'time-outline', sent: 'checkmark' };

// A panorama or a long screenshot is cropped here, and whole in the viewer.
const shapeOf = (width, height) => ({
  aspectRatio: Math.min(2, Math.max(0.7, width / height)),
});

function BubblePhoto({ message, headers, onView, onLongPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { photo, photoUrl, photoWidth, photoHeight } = message;
  const queuedUri = usePhotoUri(photo);
  const source = photo
    ? { uri: queuedUri }
    : { uri: absoluteUrl(photoUrl), headers };
  const { width = photoWidth, height = photoHeight } = photo ?? {};
  return (
    <Touchable
      aria-label={t('chat.thread.openPhoto')}
      onPress={() => onView(source)}
      onLongPress={onLongPress}
    >
      <CachedImage {...source} style={[styles.photo, shapeOf(width, height)]} />
    </Touchable>
  );
}

function Failure({ entry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { retry, discard } = useOutbox();
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="caption" color="danger">
        {t('chat.delivery.failed', { reason: reasonOf(t, entry.failure) })}
      </Text>
      <View style={styles.choices}>
        <Button
          compact
          variant="plain"
          title={t('chat.delivery.discard')}
          onPress={() => discard(entry)}
        />
        <Button
          compact
          variant="secondary"
          title={t('common.retry')}
          onPress={() => retry(entry)}
        />
      </View>
    </View>
  );
}

/** A message from the server, or an entry of the outbox. */
function Bubble({ message, isOwn, photoHeaders, onViewPhoto, onHold }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { text, photo, photoUrl, photoRemoved, sentAt, failure } = message;
  const hasPhoto = Boolean(photo || photoUrl);
  const delivery = sentAt ? 'sent' : 'sending';
  const ink = isOwn ? 'onFill' : 'text';
  // An own photo can be neither copied nor reported.
  const hold = text || !isOwn ? () => onHold(message) : undefined;

  return (
    <View testID="message" style={[styles.row, isOwn && styles.ownRow]}>
      <Pressable
        // A screen reader must reach a photo's own button.
        accessible={!hasPhoto}
        accessibilityActions={
          hold && [{ name: 'options', label: t('chat.thread.options') }]
        }
        onAccessibilityAction={hold}
        onLongPress={hold}
        tabIndex={-1}
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.theirs,
          Boolean(failure) && styles.failed,
        ]}
      >
        {hasPhoto && (
          <BubblePhoto
            message={message}
            headers={photoHeaders}
            onView={onViewPhoto}
            onLongPress={hold}
          />
        )}
        {photoRemoved && (
          <Text color={ink} style={[styles.text, styles.removed]}>
            {t('chat.thread.photoRemoved')}
          </Text>
        )}
        {Boolean(text) && (
          <Text color={ink} style={styles.text}>
            {text}
          </Text>
        )}
        <View style={styles.marks}>
          <Text variant="small" color={isOwn ? 'onFill' : 'muted'}>
            {format.time(sentAt ?? message.queuedAt)}
          </Text>
          {isOwn && !failure && (
            <View role="img" aria-label={t(`chat.delivery.${delivery}`)}>
              <Icon name={MARKS[delivery]} size={14} color="onFill" />
            </View>
          )}
        </View>
      </Pressable>
      {Boolean(failure) && <Failure entry={message} />}
    </View>
  );
}

export default memo(Bubble);
