import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnline, useConnectionStore } from '../context/connection';
import { draftById, setDraftEntry } from '../context/drafts';
import { success } from '../device/haptics';
import { updateDraft } from '../service/drafts';
import { sendDraft } from '../service/sendDraft';
import { useFormat } from './useFormat';
import { useToast } from './useToast';

function nextFocus(navigation) {
  return new Promise(resolve => {
    const stop = navigation.addListener('focus', () => {
      stop();
      resolve();
    });
  });
}

/** Publishes a valid form, and leaves it unless something there needs the poster. */
export function usePublishDraft({ id, listingId, isSimilar, save }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const [isPublishing, setPublishing] = useState(false);

  function leaveQueued(retryAt) {
    const waiting = listingId ? 'post.toast.editQueued' : 'post.toast.queued';
    toast.info(
      retryAt
        ? t('post.toast.overLimit', { time: format.dayAndTime(retryAt) })
        : t(waiting),
    );
    navigation.goBack();
  }

  function show(listing) {
    if (isSimilar) {
      // Or a rack of twelve would leave twelve listings to go back through.
      navigation.popToTop();
      navigation.navigate('Listing', { id: listing.id });
    } else {
      navigation.popTo('Listing', { id: listing.id });
    }
  }

  function takeBack() {
    setDraftEntry('forms', id, 'editing');
    setPublishing(false);
  }

  async function publish() {
    setPublishing(true);
    setDraftEntry('forms', id, 'publishing');
    const stored = await save('queued');
    const { listing, error } = isOnline(useConnectionStore.getState())
      ? await sendDraft(id)
      : {};
    // A form under another screen goes on when it is back. For a closed one, the queue does.
    if (!navigation.isFocused()) {
      await nextFocus(navigation);
    }
    if (listing) {
      success();
      toast.success(t(listingId ? 'post.toast.saved' : 'post.toast.posted'));
      show(listing);
      return;
    }
    if (draftById(id)?.state !== 'queued') {
      takeBack();
    } else if (!stored || (error?.isUpload && error.code === 'unavailable')) {
      updateDraft(id, {
        state: 'refused',
        setback: stored
          ? { fields: { photos: t('post.photos.blocked') } }
          : { message: t('post.draft.needsSignal') },
      });
      takeBack();
    } else {
      leaveQueued(error?.retryAt);
    }
  }

  return { publish, isPublishing };
}
