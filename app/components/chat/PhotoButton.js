import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedImage } from '../../device/CachedImage';
import { deletePhoto, pickPhotos } from '../../device/photos';
import { useQueuedPhotoUri } from '../../hooks/useOutbox';
import { afterModalCloses } from '../../utils/afterModalCloses';
import { ActionSheet, BottomSheet, Button, IconButton } from '../shared';
import useStyles from './Composer.styles';

const SOURCES = { camera: 'camera-outline', library: 'images-outline' };

/** Picks one photo and shows it before it goes, since a message cannot be taken back. */
export default function PhotoButton({ onSend, onProblem }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [photo, setPhoto] = useState(null);
  const uri = useQueuedPhotoUri(photo?.path);

  const pick = source =>
    pickPhotos({ source, limit: 1 }).then(
      ([picked]) => afterModalCloses(() => setPhoto(picked)),
      error => onProblem(error.code),
    );

  async function finish(isWanted) {
    setPhoto(null);
    if (!isWanted || !(await onSend(photo))) {
      await deletePhoto(photo.path);
    }
  }

  return (
    <>
      <IconButton
        icon="camera-outline"
        size={26}
        color="accent"
        label={t('chat.compose.addPhoto')}
        onPress={() => setChoosing(true)}
      />
      <ActionSheet
        visible={choosing}
        title={t('chat.compose.addPhoto')}
        onClose={() => setChoosing(false)}
        actions={Object.entries(SOURCES).map(([source, icon]) => ({
          icon,
          label: t(`chat.compose.${source}`),
          onPress: () => pick(source),
        }))}
      />
      {photo && (
        <BottomSheet
          visible
          title={t('chat.compose.previewTitle')}
          onClose={() => finish(false)}
          footer={
            <Button
              icon="send"
              title={t('chat.compose.sendPhoto')}
              onPress={() => finish(true)}
            />
          }
        >
          <CachedImage
            uri={uri}
            resizeMode="contain"
            accessibilityLabel={t('chat.photo')}
            style={styles.preview}
          />
        </BottomSheet>
      )}
    </>
  );
}
