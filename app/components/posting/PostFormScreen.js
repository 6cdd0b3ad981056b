import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { valuesOf } from '../../../rules/draftValues';
import { ownerMayEdit } from '../../../rules/listingStates';
import { useDraftStore } from '../../context/drafts';
import { useActivePlace } from '../../hooks/useActivePlace';
import { editDraftId, prefillOf } from '../../hooks/useDrafts';
import { useMe } from '../../hooks/useMe';
import { useListingToEdit } from '../../hooks/useOwnListings';
import { startValues } from '../../utils/startValues';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  Screen,
  SignInPrompt,
} from '../shared';
import PostForm from './PostForm';

function Frame({ title, children }) {
  return (
    <Screen scroll header={<Header close title={title} />}>
      {children}
    </Screen>
  );
}

function NewListing({ id, me }) {
  const { place } = useActivePlace();
  const prefill = prefillOf(id);
  const start = startValues({
    prefill,
    homeSpot: me.homeSpot,
    activePlace: place,
  });
  return (
    <PostForm id={id} start={start} isSimilar={Boolean(prefill?.similarTo)} />
  );
}

function EditListing({ listingId, me }) {
  const { t } = useTranslation();
  const id = editDraftId(listingId);
  const { listing, error, refetch } = useListingToEdit(listingId);
  const hasDraft = useDraftStore(({ drafts }) => id in drafts);
  const editable = listing?.ownerId === me.id && ownerMayEdit(listing.status);
  // Changes kept on the device open even when the listing does not.
  const keptAtStart = useRef(hasDraft).current;

  if (editable || keptAtStart) {
    const start = editable ? valuesOf(listing) : undefined;
    return <PostForm id={id} listingId={listingId} start={start} />;
  }
  return (
    <Frame title={t('post.form.editTitle')}>
      {listing && (
        <EmptyState
          icon="lock-closed-outline"
          title={t('post.form.notEditable')}
        />
      )}
      {!listing && error && <ErrorState error={error} onRetry={refetch} />}
      {!listing && !error && <LoadingState />}
    </Frame>
  );
}

/** Params: `edit` is a listing's id, `draft` a draft's; with neither, a new draft begins. */
export default function PostFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { edit, draft } = route.params ?? {};
  const me = useMe();
  const draftsRead = useDraftStore(({ ownerId }) => ownerId === me?.id);
  const id = useMemo(() => draft ?? uuid(), [draft]);

  useEffect(() => {
    // So that a browser's reload comes back to this draft.
    if (!edit && !draft) {
      navigation.setParams({ draft: id });
    }
  }, [navigation, edit, draft, id]);

  if (!draftsRead) {
    return (
      <Frame title={t('post.form.title')}>
        {me ? (
          <LoadingState />
        ) : (
          <SignInPrompt
            icon="add-circle-outline"
            title={t('post.form.signIn')}
            text={t('post.form.signInText')}
          />
        )}
      </Frame>
    );
  }
  return edit ? (
    <EditListing key={edit} listingId={edit} me={me} />
  ) : (
    <NewListing key={id} id={id} me={me} />
  );
}
