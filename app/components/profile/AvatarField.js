import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet, Avatar, Banner, Button } from '../shared';
import { usePhotoPicker } from '../shared/usePhotoPicker';
import useStyles from './profile.styles';

/** The form field `avatarKey`: undefined keeps the photo, null removes it. */
export default function AvatarField({ control, me, upload, onPicking }) {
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

  const picker = usePhotoPicker({
    onPicked: ([photo]) =>
      upload.mutate(photo, {
        onSuccess: ({ key, thumbUrl }) => show(key, thumbUrl),
      }),
  });
  const isPicking = Boolean(picker.picking);
  useEffect(() => onPicking(isPicking), [isPicking, onPicking]);

  const actions = [
    ...picker.actions,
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
          loading={upload.isPending || isPicking}
          onPress={() => setChoosing(true)}
        />
      </View>
      {picker.problem ||
        (error && <Banner tone="danger" text={error.message} />)}
      <ActionSheet
        visible={choosing}
        title={title}
        actions={actions}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
