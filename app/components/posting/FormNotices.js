import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { draftById, useDraftStore } from '../../context/drafts';
import { useDrafts } from '../../hooks/useDrafts';
import { useFormat } from '../../hooks/useFormat';
import { useOwnSummary } from '../../hooks/useOwnListings';
import { useStartPost } from '../../hooks/useStartPost';
import { Banner } from '../shared';

const NEAR_LIMIT = 3;

function LimitNotice({ id }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const summary = useOwnSummary();
  const waiting = useDrafts().filter(
    draft => draft.state === 'queued' && !draft.listingId && draft.id !== id,
  ).length;
  if (!summary) {
    return null;
  }
  const { retryAt } = summary;
  const postsLeft = summary.postsLeft - waiting;
  const activeLeft = summary.activeLeft - waiting;
  const isFull = activeLeft <= 0;
  const text =
    (isFull && t('post.limit.noneActive')) ||
    (retryAt &&
      t('post.limit.noPosts', { time: format.dayAndTime(retryAt) })) ||
    (postsLeft <= 0 && t('post.limit.allQueued')) ||
    (postsLeft <= NEAR_LIMIT && t('post.limit.posts', { count: postsLeft })) ||
    (activeLeft <= NEAR_LIMIT && t('post.limit.active', { count: activeLeft }));
  const toMyListings = {
    title: t('post.limit.myListings'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }),
  };
  return text ? (
    <Banner tone="warning" text={text} action={isFull && toMyListings} />
  ) : null;
}

/** Offers to carry on with the last draft, or to copy it if it only waits to go out. */
function LastDraftNotice({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startPost = useStartPost();
  const drafts = useDrafts();
  // Fixed when the form opens, so that the fields do not jump under the first keystroke.
  const [last] = useState(
    () =>
      !draftById(id) &&
      drafts.find(draft => !draft.listingId && draft.state !== 'refused'),
  );
  if (!last) {
    return null;
  }
  const [icon, title, label, onPress] =
    last.state === 'queued'
      ? [
          'copy',
          t('post.form.another'),
          t('post.draft.copy'),
          () => startPost({ similarTo: last.values }),
        ]
      : [
          'document-text',
          t('post.form.unfinished'),
          t('post.draft.continue'),
          () => navigation.setParams({ draft: last.id }),
        ];
  return (
    <Banner
      icon={icon}
      title={title}
      text={last.values.title}
      action={{ title: label, onPress }}
    />
  );
}

/** What the poster should know before filling in the form. */
export default function FormNotices({ id, isEdit, isSimilar, isPublishing }) {
  const { t } = useTranslation();
  const draft = useDraftStore(({ drafts }) => drafts[id]);
  const storageFailed = useDraftStore(state => state.storageFailed);
  const [stateAtStart] = useState(draft?.state);
  const refusal = draft?.state === 'refused' && draft.setback;
  return (
    <>
      {storageFailed && (
        <Banner tone="danger" text={t('post.form.notStored')} />
      )}
      {refusal && !refusal.fields && refusal.message && (
        <Banner
          tone="danger"
          title={t(isEdit ? 'post.draft.notSaved' : 'post.draft.notPosted')}
          text={refusal.message}
        />
      )}
      {stateAtStart === 'queued' && !isPublishing && (
        <Banner icon="pause-circle" text={t('post.form.onHold')} />
      )}
      {isEdit && stateAtStart === 'editing' && (
        <Banner text={t('post.form.keptChanges')} />
      )}
      {isSimilar && <Banner icon="copy" text={t('post.form.similar')} />}
      {!isEdit && !refusal && <LimitNotice id={id} />}
      {!isEdit && !isSimilar && <LastDraftNotice id={id} />}
    </>
  );
}
