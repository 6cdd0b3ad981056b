import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDraftStore } from '../../context/drafts';
import { useToast } from '../../hooks/useToast';
import { Header, IconButton, OfflineBanner } from '../shared';
import { useDiscardDraft } from './useDiscardDraft';

export default function FormHeader({ draft, isEdit, isPublishing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const discard = useDiscardDraft();
  const storageFailed = useDraftStore(state => state.storageFailed);

  function close() {
    if (draft && storageFailed) {
      toast.error(t('post.form.notStored'));
    } else if (draft?.state === 'editing') {
      toast.info(t('post.toast.draftSaved'));
    }
    navigation.goBack();
  }

  async function discardAndLeave() {
    if (await discard(draft)) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Header
        close
        title={t(isEdit ? 'post.form.editTitle' : 'post.form.title')}
        onBack={close}
        right={
          draft &&
          !isPublishing && (
            <IconButton
              variant="header"
              icon="trash-outline"
              label={t(isEdit ? 'post.draft.dropEdit' : 'post.draft.drop')}
              onPress={discardAndLeave}
            />
          )
        }
      />
      <OfflineBanner text={t('post.form.offline')} />
    </>
  );
}
