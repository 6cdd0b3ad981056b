import { useConnectionStore } from '../context/connection';
import { appendPhoto } from '../device/photos';
import { api } from './api';
import { ApiError } from './ApiError';

const STALLED_AFTER_MS = 15_000;
// "Sent" means handed to the system, whose buffer a weak signal drains slowly.
const REPLY_WITHIN_MS = 45_000;

/**
 * Sends a photo from `pickPhotos`, and gives `{key, url, thumbUrl, width, height}`.
 * A slow upload may take as long as it needs; one that stops moving counts as offline.
 */
export async function uploadPhoto(path, onProgress) {
  const body = new FormData();
  await appendPhoto(body, 'file', path);

  const stall = new AbortController();
  let timer;
  function allow(ms) {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), ms);
  }

  allow(STALLED_AFTER_MS);
  try {
    return await api.post('/media', body, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: stall.signal,
      onUploadProgress({ progress = 0 }) {
        allow(progress < 1 ? STALLED_AFTER_MS : REPLY_WITHIN_MS);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    if (!stall.signal.aborted) {
      throw error;
    }
    useConnectionStore.setState({ reachable: false });
    throw new ApiError({ code: 'offline' });
  } finally {
    clearTimeout(timer);
  }
}
