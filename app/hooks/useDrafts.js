import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { draftById, useDraftStore } from '../context/drafts';
import { runDraftQueue } from '../service/draftQueue';
import { openDrafts } from '../service/drafts';
import { useToast } from './useToast';

export { discardDraft, editDraftId } from '../service/drafts';
export { prefillOf } from '../service/postPrefill';

/** The params that open the post form on a draft. */
export const formParamsOf = ({ id, listingId }) =>
  listingId ? { edit: listingId } : { draft: id };

/** The account's drafts, last changed first. */
export function useDrafts() {
  const drafts = useDraftStore(state => state.drafts);
  return useMemo(
    () => Object.values(drafts).sort((a, b) => b.updatedAt - a.updatedAt),
    [drafts],
  );
}

/** Mounted once: reads the account's drafts, and publishes those that wait. */
export function useDraftQueue(userId) {
  const { t } = useTranslation();
  const toast = useToast();

  useEffect(() => (userId ? openDrafts(userId) : undefined), [userId]);

  useEffect(
    () =>
      runDraftQueue(({ id, listingId, values: { title } }, { listing }) => {
        if (listing) {
          const text = listingId
            ? 'post.toast.savedLater'
            : 'post.toast.postedLater';
          toast.success(t(text, { title }));
        } else if (draftById(id)?.state === 'refused') {
          toast.error(t('post.toast.refused', { title }));
        }
      }),
    [t, toast],
  );
}
