import pLimit from 'p-limit';
import sharp from 'sharp';
import { MAX_PHOTO_EDGE } from '../../rules/limits.js';
import { invalid, Refusal } from '../refusal.js';

export const MAX_MEGAPIXELS = 25;
const MAX_SIDE = 10_000;
const THUMB_EDGE = 480;

// Decoding takes memory outside the heap, up to 130 MB for one large photo. Those
// go one by one, and never hold up the ones that the app has scaled down.
const inTurn = { scaled: pLimit(2), large: pLimit(1) };

// Each photo is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

// Only these two decoders ever see an upload; the rest are named for the refusal.
const ACCEPTED = /^(\xff\xd8\xff|\x89PNG)/;
const OTHER_FORMATS = {
  AVIF: /^.{4}ftypavi/s,
  HEIC: /^.{4}ftyp(he|mif|msf)/s,
  WebP: /^RIFF.{4}WEBP/s,
  GIF: /^GIF8/,
  TIFF: /^(II\*|MM.\*)/s,
  BMP: /^BM/,
  PDF: /^%PDF/,
  SVG: /<svg/,
};

function checkFormat(bytes) {
  const start = bytes.toString('latin1', 0, 256);
  if (!ACCEPTED.test(start)) {
    const format = Object.keys(OTHER_FORMATS).find(name =>
      OTHER_FORMATS[name].test(start),
    );
    throw invalid(
      'file',
      format ? 'problem.photoFormat' : 'problem.photoNotImage',
      { format },
    );
  }
}

const tooLarge = (text, values) =>
  new Refusal('too_large', { field: 'file', text, values });

function checkSize({ width, height, isProgressive }) {
  // A progressive picture is held whole while it is decoded; others, some rows at a time.
  const megapixels = isProgressive ? MAX_MEGAPIXELS / 2 : MAX_MEGAPIXELS;
  if (width * height > megapixels * 1e6) {
    throw tooLarge('refusal.photoPixels', { megapixels });
  }
  if (Math.max(width, height) > MAX_SIDE) {
    throw tooLarge('refusal.photoSide', { pixels: MAX_SIDE });
  }
}

const fitted = (image, edge, quality) =>
  image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality });

async function convert(image) {
  const { data, info } = await fitted(image, MAX_PHOTO_EDGE, 80).toBuffer({
    resolveWithObject: true,
  });
  const thumb = await fitted(sharp(data), THUMB_EDGE, 70).toBuffer();
  return { full: data, thumb, width: info.width, height: info.height };
}

function refuseAsDamaged() {
  throw invalid('file', 'problem.photoDamaged');
}

/** Returns upright JPEGs with no metadata: `{full, thumb, width, height}`. */
export async function processPhoto(bytes) {
  checkFormat(bytes);
  const upright = sharp(bytes, {
    limitInputPixels: false,
    failOn: 'error',
    autoOrient: true,
  });
  const header = await upright.metadata().catch(refuseAsDamaged);
  checkSize(header);
  const isScaled = Math.max(header.width, header.height) <= MAX_PHOTO_EDGE;
  const queue = isScaled ? inTurn.scaled : inTurn.large;
  return queue(convert, upright).catch(refuseAsDamaged);
}
