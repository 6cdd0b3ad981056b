// The picker, the compressor and the file system, over real files.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { Platform } from 'react-native';
import { state } from './state';

// Loaded on first use, as most tests pick no photos.
const sharp = (...input) => require('sharp')(...input);
const toPath = uri => uri.replace(/^file:\/\//, '');

async function toCacheFile(bytes) {
  await fs.mkdir(state.folder, { recursive: true });
  const file = `${state.folder}/${randomUUID()}.jpg`;
  await fs.writeFile(file, bytes);
  return `file://${file}`;
}

async function takePhoto({ width, height, format }, index) {
  if (format === 'broken') {
    return { uri: await toCacheFile('no picture'), width: 0, height: 0 };
  }
  const background = { r: (index * 70) % 256, g: 120, b: 200 };
  const bytes = await sharp({
    create: { width, height, channels: 3, background },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 0/1 51/1' } })
    .toFormat(format)
    .toBuffer();
  return { uri: await toCacheFile(bytes), width, height, type: 'image/jpg' };
}

async function pick() {
  await state.pickerHeld;
  const assets = await Promise.all(state.pickedPhotos.splice(0).map(takePhoto));
  return assets.length ? { assets } : { didCancel: true };
}

export const imagePicker = {
  launchImageLibrary: pick,
  launchCamera: async () =>
    state.permissions.camera === 'granted'
      ? pick()
      : { errorCode: 'permission' },
};

// With the library's quirks: it enlarges, copies tags, and may change nothing.
async function compress(source, options) {
  const {
    maxWidth = 1280,
    maxHeight = 1280,
    input = 'uri',
    returnableOutputType = 'uri',
  } = options;
  const android = Platform.OS === 'android';
  const original =
    input === 'uri'
      ? await fs.readFile(toPath(source))
      : Buffer.from(source, 'base64');
  const picture = sharp(original).resize(maxWidth, maxHeight, {
    fit: 'inside',
  });
  if ((android ? returnableOutputType : input) === 'uri') {
    picture.keepExif();
  }
  const jpeg = await picture.jpeg().toBuffer();
  if (returnableOutputType === 'base64') {
    return jpeg.toString('base64');
  }
  return android && jpeg.length > original.length ? source : toCacheFile(jpeg);
}

export const compressor = { Image: { compress } };

export const fileSystem = {
  DocumentDirectoryPath: `${state.folder}/documents`,
  exists: async file => existsSync(toPath(file)),
  mkdir: folder => fs.mkdir(toPath(folder), { recursive: true }),
  readFile: (file, encoding) => fs.readFile(toPath(file), encoding),
  writeFile: (file, text, encoding) =>
    fs.writeFile(toPath(file), text, encoding),
  unlink: file => fs.unlink(toPath(file)),
};
