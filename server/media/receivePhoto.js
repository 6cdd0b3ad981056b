import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { MAX_PHOTO_BYTES } from '../../rules/limits.js';
import { invalid, Refusal } from '../refusal.js';
import { processPhoto } from './processPhoto.js';

export const FORM_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 4,
  fieldSize: 1000,
};
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

// Uploads wait in temporary files, so any number of them take the memory of a few.
const inMemory = pLimit(4);

const missing = () => invalid('file', 'problem.photoMissing');
const tooLarge = () =>
  new Refusal('too_large', {
    field: 'file',
    text: 'refusal.photoBytes',
    values: { megabytes: MAX_PHOTO_BYTES / 2 ** 20 },
  });

function refuse(cause) {
  if (cause.code === 'FST_REQ_FILE_TOO_LARGE') {
    throw tooLarge();
  }
  // A failed system call is the disk's fault; anything else is the form's.
  throw cause.syscall
    ? new Refusal('unavailable', { text: 'refusal.photoStoreDown', cause })
    : missing();
}

/** What `processPhoto` makes of the field "file" of a multipart request. */
export async function receivePhoto(request) {
  if (!request.isMultipart()) {
    throw missing();
  }
  if (request.headers['content-length'] > MAX_FORM_BYTES) {
    throw tooLarge();
  }
  const { files } = await request.saveRequestFiles().catch(refuse);
  const part = files.find(file => file.fieldname === 'file');
  if (!part) {
    throw missing();
  }
  if (part.file.truncated) {
    throw tooLarge();
  }
  return inMemory(async () =>
    processPhoto(await readFile(part.filepath).catch(refuse)),
  );
}
