import { useTranslation } from 'react-i18next';
import { CachedImage } from '../../device/CachedImage';
import { deletePhoto } from '../../device/photos';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { BottomSheet, Button } from '../shared';
import useStyles from './Composer.styles';

/** Shows a photo before it goes, since a message cannot be taken back. `onSend` says whether it was queued. */
export default function PhotoPreview({ photo, onSend, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const uri = usePhotoUri(photo);

  async function finish(isWanted) {
    onClose();
    if (!isWanted || !(await onSend())) {
      await deletePhoto(photo.path);
    }
  }

  return (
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
  );
}
