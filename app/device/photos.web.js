import { createStore, del, get, set } from 'idb-keyval';
import { v4 as uuid } from 'uuid';
import { deviceError } from './deviceError';
import { keepEach } from './keepEach';
import { JPEG_QUALITY, MAX_BYTES, storedSize } from './photoSize';

// Larger files are not photos, and decoding one can end the tab.
const MAX_ORIGINAL_BYTES = 60_000_000;

const store = createStore('kitegear-photos', 'photos');
const shownUrls = new Map();

function chooseFiles(source, limit) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: source === 'library' && limit > 1,
    hidden: true,
  });
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...input.files].slice(0, limit));
      input.remove();
    };
    input.click();
  });
}

// Drawing it anew turns it upright and leaves its GPS tags behind.
async function toJpeg(file) {
  if (file.size > MAX_ORIGINAL_BYTES) {
    throw deviceError('too_large');
  }
  const picture = await createImageBitmap(file).catch(error =>
    Promise.reject(deviceError('unreadable', error)),
  );
  const size = storedSize(picture);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, size.width, size.height);
  picture.close();
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  if (blob.size > MAX_BYTES) {
    throw deviceError('too_large');
  }
  return { blob, size };
}

async function keep(file) {
  const { blob, size } = await toJpeg(file);
  const path = `photos/${uuid()}.jpg`;
  await set(path, blob, store).catch(error =>
    Promise.reject(deviceError('no_room', error)),
  );
  return { path, ...size };
}

export const pickPhotos = async ({ source, limit = 1 }) =>
  keepEach(await chooseFiles(source, limit), keep);

export async function photoUri(path) {
  const blob = await get(path, store);
  if (blob && !shownUrls.has(path)) {
    shownUrls.set(path, URL.createObjectURL(blob));
  }
  return shownUrls.get(path);
}

export async function appendPhoto(formData, field, path) {
  const blob = await get(path, store);
  if (!blob) {
    throw deviceError('unreadable');
  }
  formData.append(field, blob, 'photo.jpg');
}

export async function deletePhoto(path) {
  URL.revokeObjectURL(shownUrls.get(path));
  shownUrls.delete(path);
  await del(path, store);
}
