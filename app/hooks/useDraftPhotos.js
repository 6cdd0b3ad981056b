import { useEffect } from 'react';
import { unsentPaths } from '../../rules/draftValues';
import { draftById, useDraftStore } from '../context/drafts';
import { uploadDraftPhoto } from '../service/draftPhotos';
import { useOnline } from './useOnline';

// A failure shows on the photo's thumbnail.
const upload = (id, path) => uploadDraftPhoto(id, path).catch(() => {});

// The cause of these is gone once the form is open and online.
const mayTryUnasked = error =>
  !error || ['offline', 'unauthorized'].includes(error.code);

/** Uploads a draft's photos while the rest is filled in, and again when the signal returns. */
export function useDraftUploads(id) {
  const online = useOnline();
  const keys = useDraftStore(state => state.drafts[id]?.keys);
  const transfers = useDraftStore(state => state.transfers);
  const photoCount = useDraftStore(
    state => state.drafts[id]?.values.photos.length,
  );

  useEffect(() => {
    if (online) {
      const known = useDraftStore.getState().transfers;
      unsentPaths(draftById(id))
        .filter(path => mayTryUnasked(known[path]?.error))
        .forEach(path => upload(id, path));
    }
  }, [id, online, photoCount]);

  return {
    retry: photo => upload(id, photo.path),
    /** `{isUp}`, `{progress}` or `{error}`; none of them while it waits for a signal. */
    stateOf: ({ key, path }) =>
      key || keys?.[path] ? { isUp: true } : { ...transfers[path] },
  };
}
