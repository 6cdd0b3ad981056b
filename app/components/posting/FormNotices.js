import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { draftById, useDraftStore } from '../../context/drafts';
import { useDrafts } from '../../hooks/useDrafts';
import { useFormat } from '../../hooks/useFormat';
import { useOwnSummary } from '../../hooks/useOwnListings';
import { Banner } from '../shared';

const NEAR_LIMIT = 3;

function LimitNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const { postsLeft, activeLeft, retryAt } = useOwnSummary() ?? {};
  const text =
    (activeLeft === 0 && t('post.limit.noneActive')) ||
    (postsLeft === 0 &&
      t('post.limit.noPosts', { time: format.dayAndTime(retryAt) })) ||
    (postsLeft <= NEAR_LIMIT && t('post.limit.posts', { count: postsLeft })) ||
    (activeLeft <= NEAR_LIMIT && t('post.limit.active', { count: activeLeft }));
  return text ? <Banner tone="warning" text={text} /> : null;
}

function UnfinishedNotice({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useDrafts();
  // Fixed when the form opens, so that the fields do not jump under the first keystroke.
  const [offered] = useState(
    () =>
      !draftById(id) &&
      drafts.find(draft => draft.state === 'editing' && !draft.listingId),
  );
  return offered ? (
    <Banner
      icon="document-text"
      title={t('post.form.unfinished')}
      text={offered.values.title}
      action={{
        title: t('post.draft.continue'),
        onPress: () => navigation.setParams({ draft: offered.id }),
      }}
    />
  ) : null;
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
      {!isEdit && !refusal && <LimitNotice />}
      {!isEdit && !isSimilar && <UnfinishedNotice id={id} />}
    </>
  );
}
