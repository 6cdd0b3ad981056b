import * as files from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { v4 as uuid } from 'uuid';
import { deviceError } from './deviceError';
import { keepEach } from './keepEach';
import { JPEG_QUALITY, MAX_BYTES, storedSize } from './photoSize';

const FOLDER = 'photos';
const CAMERA = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});
const PICKER_ERRORS = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
};

// iOS moves the documents folder with each update, so stored paths are relative.
const absolute = path => `${files.DocumentDirectoryPath}/${path}`;

async function openPicker(source, limit) {
  if (source === 'library') {
    // Both systems' own pickers work without a permission.
    return launchImageLibrary({ mediaType: 'photo', selectionLimit: limit });
  }
  const status = await request(CAMERA);
  if (status !== RESULTS.GRANTED) {
    throw deviceError(
      status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
    );
  }
  return launchCamera({ mediaType: 'photo' });
}

/*
 * From file to file the compressor copies GPS tags, and on Android it hands
 * back the original, HEIC or not, whenever that is smaller. Base64 out avoids
 * both on Android, which needs the file to turn it upright; iOS needs base64 in.
 */
async function compress(uri, longEdge) {
  const input = Platform.OS === 'ios' ? 'base64' : 'uri';
  const source = input === 'uri' ? uri : await files.readFile(uri, 'base64');
  return Compressor.compress(source, {
    compressionMethod: 'manual',
    // It scales to exactly this, up as well as down.
    maxWidth: longEdge,
    maxHeight: longEdge,
    quality: JPEG_QUALITY,
    input,
    output: 'jpg',
    returnableOutputType: 'base64',
  });
}

async function toJpeg(asset) {
  // The iOS compressor crashes on what is not a picture.
  if (!(asset.width > 0 && asset.height > 0)) {
    throw deviceError('unreadable');
  }
  const size = storedSize(asset);
  const base64 = await compress(
    asset.uri,
    Math.max(size.width, size.height),
  ).catch(error => Promise.reject(deviceError('unreadable', error)));
  if (base64.length * 0.75 > MAX_BYTES) {
    throw deviceError('too_large');
  }
  return { base64, size };
}

async function keep(asset) {
  const { base64, size } = await toJpeg(asset);
  const path = `${FOLDER}/${uuid()}.jpg`;
  try {
    await files.mkdir(absolute(FOLDER));
    await files.writeFile(absolute(path), base64, 'base64');
  } catch (error) {
    throw deviceError('no_room', error);
  }
  return { path, ...size };
}

/** Lets the user choose photos, and keeps a small JPEG of each on the phone. Gives `{photos, leftOut}`. */
export async function pickPhotos({ source, limit = 1 }) {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await openPicker(source, limit);
  if (errorCode) {
    throw deviceError(PICKER_ERRORS[errorCode] ?? 'unreadable', errorMessage);
  }
  // Pickers before Android 13 ignore the limit.
  return keepEach(assets.slice(0, limit), keep);
}

export const photoUri = async path => `file://${absolute(path)}`;

export async function appendPhoto(formData, field, path) {
  // Sending a missing file would look like a network failure, and be retried for ever.
  if (!(await files.exists(absolute(path)))) {
    throw deviceError('unreadable');
  }
  const uri = await photoUri(path);
  formData.append(field, { uri, name: 'photo.jpg', type: 'image/jpeg' });
}

export async function deletePhoto(path) {
  if (await files.exists(absolute(path))) {
    await files.unlink(absolute(path));
  }
}
