import sharp from 'sharp';
import { MAX_PHOTO_EDGE } from '../../rules/limits.js';
import { invalid, Refusal } from '../refusal.js';

export const MAX_MEGAPIXELS = 25;
const THUMB_EDGE = 480;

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

/** Returns upright JPEGs with no metadata: `{full, thumb, width, height}`. */
export async function processPhoto(bytes) {
  checkFormat(bytes);
  const upright = sharp(bytes, {
    limitInputPixels: MAX_MEGAPIXELS * 1e6,
    failOn: 'error',
    autoOrient: true,
  });
  const fitted = (image, edge, quality) =>
    image
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality });
  try {
    const { data, info } = await fitted(upright, MAX_PHOTO_EDGE, 80).toBuffer({
      resolveWithObject: true,
    });
    const thumb = await fitted(sharp(data), THUMB_EDGE, 70).toBuffer();
    return { full: data, thumb, width: info.width, height: info.height };
  } catch (error) {
    throw /pixel limit/.test(error.message)
      ? new Refusal('too_large', {
          field: 'file',
          text: 'refusal.photoPixels',
          values: { megapixels: MAX_MEGAPIXELS },
        })
      : invalid('file', 'problem.photoDamaged');
  }
}
