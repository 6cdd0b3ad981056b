import { useTranslation } from 'react-i18next';
import { discardDraft } from '../../hooks/useDrafts';
import { useConfirm } from '../shared';

/** Gives `discard(draft)`, which asks first and resolves to whether the draft went. */
export function useDiscardDraft() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async ({ id, listingId }) => {
    const words = listingId ? 'post.draft.dropEdit' : 'post.draft.drop';
    const agreed = await confirm({
      title: t(`${words}Question`),
      message: t(`${words}Text`),
      confirmLabel: t('post.draft.discard'),
      danger: true,
    });
    if (agreed) {
      discardDraft(id);
    }
    return agreed;
  };
}
