import { unsentPaths } from '../../rules/draftValues';
import { i18n } from '../config/i18n';
import { draftById, setDraftEntry } from '../context/drafts';
import { ApiError } from './ApiError';
import { updateDraft } from './drafts';
import { uploadPhoto } from './uploadPhoto';

const underWay = new Map();
let lastUpload = Promise.resolve();

function noteKey(id, path, key) {
  const { keys, setback } = draftById(id) ?? {};
  const answersRefusal = Boolean(setback?.fields?.photos);
  return updateDraft(id, {
    keys: { ...keys, [path]: key },
    ...(answersRefusal && { state: 'editing', setback: null }),
  });
}

async function transfer(id, path) {
  const report = state => setDraftEntry('transfers', path, state);
  try {
    // It may have been removed while it waited for its turn.
    if (unsentPaths(draftById(id)).includes(path)) {
      const { key } = await uploadPhoto(path, progress => report({ progress }));
      await noteKey(id, path, key);
    }
    report(undefined);
  } catch (failure) {
    const error =
      failure instanceof ApiError
        ? failure
        : new ApiError({
            code: 'validation',
            message: i18n.t('post.photos.gone'),
          });
    report({ error });
    throw error;
  } finally {
    underWay.delete(path);
  }
}

/** Uploads one photo and notes its key. On a weak signal they finish sooner one by one. */
export function uploadDraftPhoto(id, path) {
  if (!underWay.has(path)) {
    setDraftEntry('transfers', path, { progress: 0 });
    const upload = lastUpload.then(() => transfer(id, path));
    underWay.set(path, upload);
    lastUpload = upload.catch(() => {});
  }
  return underWay.get(path);
}
