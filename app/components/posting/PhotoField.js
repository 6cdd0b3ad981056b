import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { MAX_PHOTOS } from '../../../rules/limits';
import { useTheme } from '../../context/theme';
import { pickPhotos } from '../../device/photos';
import {
  canOpenSystemSettings,
  openSystemSettings,
} from '../../device/systemSettings';
import { useDraftUploads } from '../../hooks/useDraftPhotos';
import { Banner, Card, Field, Icon, Text, Touchable } from '../shared';
import useStyles from './PhotoField.styles';
import PhotoTile from './PhotoTile';

const SOURCES = { camera: 'camera-outline', library: 'images-outline' };

function PickProblem({ source, code = 'unreadable' }) {
  const { t } = useTranslation();
  const denied = code === 'denied';
  return (
    <Banner
      tone="warning"
      text={t(denied ? `post.photos.denied.${source}` : `post.photos.${code}`)}
      action={
        denied &&
        canOpenSystemSettings && {
          title: t('post.photos.openSettings'),
          onPress: openSystemSettings,
        }
      }
    />
  );
}

export default function PhotoField({
  draftId,
  values: { photos, type },
  errors,
  change,
  anchor,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { stateOf, retry } = useDraftUploads(draftId);
  const [picking, setPicking] = useState(null);
  const [pickProblem, setPickProblem] = useState(null);
  const room = MAX_PHOTOS - photos.length;
  const failure = photos.map(photo => stateOf(photo).error).find(Boolean);
  const without = photo => photos.filter(other => other !== photo);

  async function pick(source) {
    setPickProblem(null);
    setPicking(source);
    try {
      const picked = await pickPhotos({ source, limit: room });
      change(now => ({
        photos: [...now.photos, ...picked.map(({ path }) => ({ path }))],
      }));
    } catch ({ code }) {
      setPickProblem({ source, code });
    }
    setPicking(null);
  }

  const hint =
    photos.length > 1
      ? t('post.photos.coverHint')
      : t(`post.photos.hint.${type}`);

  return (
    <View {...anchor('photos')} testID="photo-field">
      <Card>
        <Field
          label={t('post.photos.label', {
            have: photos.length,
            max: MAX_PHOTOS,
          })}
          hint={hint}
          error={errors.photos ?? failure?.fields?.file ?? failure?.message}
        >
          {photos.length > 0 && (
            <View style={styles.grid}>
              {photos.map((photo, index) => (
                <PhotoTile
                  key={photo.path ?? photo.key}
                  photo={photo}
                  number={index + 1}
                  {...stateOf(photo)}
                  onRetry={() => retry(photo)}
                  onRemove={() => change({ photos: without(photo) })}
                  onMakeCover={() =>
                    change({ photos: [photo, ...without(photo)] })
                  }
                />
              ))}
            </View>
          )}
          {room > 0 && (
            <View style={styles.sources}>
              {Object.entries(SOURCES).map(([source, icon]) => (
                <Touchable
                  key={source}
                  aria-label={t(`post.photos.${source}`)}
                  disabled={Boolean(picking)}
                  onPress={() => pick(source)}
                  style={[
                    styles.source,
                    photos.length === 0 && styles.firstSource,
                    Boolean(errors.photos) && styles.invalid,
                  ]}
                >
                  {picking === source ? (
                    <ActivityIndicator aria-hidden color={colors.accent} />
                  ) : (
                    <Icon name={icon} size={22} color="accent" />
                  )}
                  <Text variant="label" color="accent" center>
                    {t(`post.photos.${source}`)}
                  </Text>
                </Touchable>
              ))}
            </View>
          )}
        </Field>
        {pickProblem && <PickProblem {...pickProblem} />}
      </Card>
    </View>
  );
}
