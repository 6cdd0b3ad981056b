import { Refusal } from '../refusal.js';
import { diskStore } from './diskStore.js';
import { s3Store } from './s3Store.js';

export const fileNamesOf = key => ({
  full: `${key}.jpg`,
  thumb: `${key}.thumb.jpg`,
});

const asOutage =
  action =>
  (...args) =>
    action(...args).catch(error => {
      throw new Refusal('unavailable', {
        text: 'refusal.photoStoreDown',
        // All that `fetch` itself says is "fetch failed".
        cause: error.cause ?? error,
      });
    });

/** `put(name, bytes)`, `get(name)` (null if absent) and `remove(name)`, on S3 or the disk. */
export function openPhotoStore({ s3, dataDir }) {
  const { put, get, remove } = s3 ? s3Store(s3) : diskStore(dataDir);
  return { put: asOutage(put), get: asOutage(get), remove: asOutage(remove) };
}
