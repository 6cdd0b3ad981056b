import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  canOpenSystemSettings,
  openSystemSettings,
} from '../../device/systemSettings';
import { ActionSheet, Avatar, Banner, Button } from '../shared';
import useStyles from './profile.styles';

const SOURCES = { camera: 'camera-outline', library: 'images-outline' };

function Problem({ error }) {
  const { t } = useTranslation();
  if (error.code === 'denied') {
    return (
      <Banner
        tone="warning"
        text={t('people.edit.photoDenied')}
        action={
          canOpenSystemSettings && {
            title: t('people.edit.openSettings'),
            onPress: openSystemSettings,
          }
        }
      />
    );
  }
  // The server's errors come worded for the user; the picker's do not.
  const isWorded = error.type === 'refusal' || 'isRetryable' in error;
  return (
    <Banner
      tone="danger"
      text={isWorded ? error.message : t('people.edit.photoFailed')}
    />
  );
}

/** The form field `avatarKey`: undefined keeps the photo, null removes it. */
export default function AvatarField({ control, me, upload }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'avatarKey' });
  const [avatarUrl, setAvatarUrl] = useState(me.avatarUrl);
  const [choosing, setChoosing] = useState(false);
  const title = t(`people.edit.${avatarUrl ? 'changePhoto' : 'addPhoto'}`);
  const error = upload.error ?? fieldState.error;

  function show(key, url) {
    field.onChange(key);
    setAvatarUrl(url);
  }

  const actions = [
    ...Object.entries(SOURCES).map(([source, icon]) => ({
      icon,
      label: t(`people.edit.${source}`),
      onPress: () =>
        upload.mutate(source, {
          onSuccess: photo => photo && show(photo.key, photo.thumbUrl),
        }),
    })),
    avatarUrl && {
      icon: 'trash-outline',
      label: t('people.edit.removePhoto'),
      danger: true,
      onPress: () => show(null, null),
    },
  ];

  return (
    <>
      <View style={styles.centred}>
        <Avatar user={{ ...me, avatarUrl }} size={88} />
        <Button
          compact
          variant="plain"
          icon="camera-outline"
          title={title}
          loading={upload.isPending}
          onPress={() => setChoosing(true)}
        />
      </View>
      {error && <Problem error={error} />}
      <ActionSheet
        visible={choosing}
        title={title}
        actions={actions}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
