import { useTranslation } from 'react-i18next';
import { unsentPaths } from '../../../rules/draftValues';

/** How far a draft that is being sent has got. */
export function useSendingText(draft) {
  const { t } = useTranslation();
  const left = unsentPaths(draft).length;
  if (left === 0) {
    return t('post.draft.sending');
  }
  const total = draft.values.photos.length;
  return t('post.draft.sendingPhoto', { number: total - left + 1, total });
}
