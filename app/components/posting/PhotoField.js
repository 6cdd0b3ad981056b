import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { MAX_PHOTOS } from '../../../rules/limits';
import { useTheme } from '../../context/theme';
import { useDraftUploads } from '../../hooks/useDraftPhotos';
import { Card, Field, Icon, Text, Touchable } from '../shared';
import { usePhotoPicker } from '../shared/usePhotoPicker';
import useStyles from './PhotoField.styles';
import PhotoTile from './PhotoTile';

export default function PhotoField({
  draftId,
  values: { photos, type },
  errors,
  change,
  anchor,
  onPicking,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { stateOf, retry } = useDraftUploads(draftId);
  const room = MAX_PHOTOS - photos.length;
  const failure = photos.map(photo => stateOf(photo).error).find(Boolean);
  const uploadProblem = failure?.isRetryable
    ? t('post.photos.notUp')
    : (failure?.fields?.file ?? failure?.message);
  const without = photo => photos.filter(other => other !== photo);

  const { actions, picking, problem } = usePhotoPicker({
    limit: room,
    onPicked: picked =>
      change(now => ({
        photos: [...now.photos, ...picked.map(({ path }) => ({ path }))],
      })),
  });
  useEffect(() => onPicking(Boolean(picking)), [picking, onPicking]);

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
          error={errors.photos ?? uploadProblem}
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
              {actions.map(({ id: source, icon, onPress }) => (
                <Touchable
                  key={source}
                  aria-label={t(`post.photos.${source}`)}
                  disabled={Boolean(picking)}
                  onPress={onPress}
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
        {problem}
      </Card>
    </View>
  );
}
