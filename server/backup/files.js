import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { photoFolderIn } from '../media/diskStore.js';

export async function checksumOf(path) {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(path)) {
    hash.update(bytes);
  }
  return hash.digest('hex');
}

/** The names in a folder; none if it does not exist. */
export const namesIn = folder =>
  readdir(folder).catch(error =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );

/** The path of every photo file in a data folder. */
export async function* photoFilesIn(dataDir) {
  for (const shard of await namesIn(photoFolderIn(dataDir))) {
    const folder = join(photoFolderIn(dataDir), shard);
    yield* (await readdir(folder)).map(name => join(folder, name));
  }
}

/** Runs `work` on a new, private folder whose path starts with `prefix`, and removes what is left of it. */
export async function withStagingFolder(prefix, work) {
  await mkdir(dirname(prefix), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(prefix);
  try {
    await mkdir(photoFolderIn(folder));
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
