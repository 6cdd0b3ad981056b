import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CachedImage } from '../../device/CachedImage';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Badge, Icon, Text, Touchable } from '../shared';
import useStyles from './PhotoField.styles';

/** One photo of the form, with how its upload stands. */
export default function PhotoTile({
  photo,
  number,
  isUp,
  progress,
  error,
  onRetry,
  onRemove,
  onMakeCover,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const uri = usePhotoUri(photo);
  const isCover = number === 1;
  const isWaiting = !isUp && !error && progress === undefined;
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.cell}>
      <View style={styles.tile} testID={isUp ? 'photo-up' : 'photo-unsent'}>
        <Touchable
          aria-label={t(`post.photos.${isCover ? 'isCover' : 'makeCover'}`, {
            number,
          })}
          onPress={onMakeCover}
          style={styles.fill}
        >
          <CachedImage uri={uri} style={styles.picture} />
        </Touchable>
        {error && (
          <Touchable
            aria-label={t('post.photos.retryNamed', { number })}
            onPress={onRetry}
            style={[styles.fill, styles.failed]}
          >
            <Icon name="refresh" size={24} color="onFill" />
            <Text variant="small" weight="700" color="onFill">
              {t('post.photos.retry')}
            </Text>
          </Touchable>
        )}
        {progress !== undefined && (
          <View
            accessible
            role="progressbar"
            aria-label={t('post.photos.uploading', { number })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.fill, styles.uploading]}
          >
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${percent}%` }]} />
            </View>
          </View>
        )}
        {isWaiting && (
          <View
            accessible
            role="img"
            aria-label={t('post.photos.waiting', { number })}
            style={[styles.disc, styles.waiting]}
          >
            <Icon name="cloud-offline" size={16} color="onFill" />
          </View>
        )}
        {isCover && !error && (
          <Badge
            label={t('post.photos.cover')}
            tone="primary"
            style={styles.cover}
          />
        )}
      </View>
      <Touchable
        aria-label={t('post.photos.remove', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.disc}>
          <Icon name="close" size={16} color="onFill" />
        </View>
      </Touchable>
    </View>
  );
}
