import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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

/** A file without a name: an original may hold a position, and must not outlive a killed process. */
async function openScratchFile() {
  const path = join(tmpdir(), randomUUID());
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

/** Writes the form's one file to `scratch`, and returns its part. */
async function saveFilePart(request, scratch) {
  let saved;
  for await (const part of request.files()) {
    await scratch.writeFile(part.file);
    saved = part;
  }
  return saved;
}

async function readWhole(file) {
  const { size } = await file.stat();
  return (await file.read(Buffer.alloc(size), 0, size, 0)).buffer;
}

/** What `processPhoto` makes of the field "file" of a multipart request. */
export async function receivePhoto(request) {
  if (!request.isMultipart()) {
    throw missing();
  }
  if (request.headers['content-length'] > MAX_FORM_BYTES) {
    throw tooLarge();
  }
  const scratch = await openScratchFile().catch(refuse);
  try {
    const part = await saveFilePart(request, scratch).catch(refuse);
    if (part?.fieldname !== 'file') {
      throw missing();
    }
    if (part.file.truncated) {
      throw tooLarge();
    }
    return await inMemory(async () =>
      processPhoto(await readWhole(scratch).catch(refuse)),
    );
  } finally {
    await scratch.close();
  }
}
