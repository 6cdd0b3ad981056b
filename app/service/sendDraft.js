import { listingOf, localPaths, unsentPaths } from '../../rules/draftValues';
import { ownerMayEdit } from '../../rules/listingStates';
import { draftById, setDraftEntry, useDraftStore } from '../context/drafts';
import { currentUserId } from '../context/session';
import { api } from './api';
import { uploadDraftPhoto } from './draftPhotos';
import { discardDraft, updateDraft } from './drafts';
import { serverPlaceSearch } from './placeSearch';
import { listingKey, queryClient, refreshListings } from './queryClient';
import { track } from './usage';

const underWay = new Map();

function mayGo(id) {
  const draft = draftById(id);
  return (
    draft?.state === 'queued' &&
    draft.ownerId === currentUserId() &&
    useDraftStore.getState().forms[id] !== 'editing'
  );
}

async function submit({ id, listingId, clientId, values, keys, ...draft }) {
  const fields = listingOf(values, path => keys[path]);
  if (listingId) {
    return api.patch(`/listings/${listingId}`, fields);
  }
  const sent = JSON.stringify(fields);
  const revised = draft.revised || (Boolean(draft.sent) && draft.sent !== sent);
  // Noted first: the server may take a post whose reply never comes.
  await updateDraft(id, { sent, revised });
  const listing = await api.post('/listings', { ...fields, clientId });
  return revised && ownerMayEdit(listing.status)
    ? api.patch(`/listings/${listing.id}`, fields)
    : listing;
}

async function namePlace({ id, values }) {
  const { lat, lng } = values.location;
  const { name, countryCode } = await serverPlaceSearch.nearest({ lat, lng });
  if (draftById(id)?.values === values) {
    const location = { name, lat, lng, countryCode };
    await updateDraft(id, { values: { ...values, location } });
  }
}

/** Gives the listing, or null if the poster took the draft back meanwhile. */
async function deliver(id) {
  let keysRenewed = false;
  while (mayGo(id)) {
    const draft = draftById(id);
    if (draft.values.location.unnamed) {
      await namePlace(draft);
      continue;
    }
    const [path] = unsentPaths(draft);
    if (path) {
      await uploadDraftPhoto(id, path).catch(error => {
        if (unsentPaths(draftById(id)).includes(path)) {
          throw Object.assign(error, { isUpload: true });
        }
      });
      continue;
    }
    try {
      const listing = await submit(draft);
      if (mayGo(id) && draftById(id).values === draft.values) {
        return listing;
      }
      refreshListings();
    } catch (error) {
      const hasCopies = localPaths(draft.values).length > 0;
      if (!error.fields?.photos || !hasCopies || keysRenewed) {
        throw error;
      }
      // The server drops uploads that wait too long.
      keysRenewed = true;
      await updateDraft(id, { keys: {} });
    }
  }
  return null;
}

async function noteSetback(id, error) {
  const { message, retryAt, isUpload, isRetryable, code } = error;
  if (draftById(id)?.state !== 'queued') {
    return;
  }
  if (retryAt) {
    await updateDraft(id, { setback: { message, retryAt } });
  } else if (!isRetryable && code !== 'unauthorized') {
    const fields = isUpload
      ? { photos: error.fields?.file ?? message }
      : error.fields;
    await updateDraft(id, { state: 'refused', setback: { message, fields } });
  }
}

async function attempt(id) {
  setDraftEntry('sending', id, true);
  try {
    const listing = await deliver(id);
    if (listing) {
      queryClient.setQueryData(listingKey(listing.id), listing);
      refreshListings();
      if (!draftById(id).listingId) {
        track('listing_published');
      }
      await discardDraft(id);
    }
    return { listing };
  } catch (error) {
    await noteSetback(id, error);
    return { error };
  } finally {
    underWay.delete(id);
    setDraftEntry('sending', id, undefined);
  }
}

/** One try at publishing a queued draft: `{listing}` or `{error}`. Callers share a try. */
export function sendDraft(id) {
  if (!underWay.has(id)) {
    underWay.set(id, attempt(id));
  }
  return underWay.get(id);
}
