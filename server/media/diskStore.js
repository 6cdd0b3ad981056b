import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const photoFolderIn = dataDir => join(dataDir, 'photos');

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flush(path) {
  const file = await open(path);
  await file.sync().finally(() => file.close());
}

export function diskStore(dataDir) {
  const pathOf = name => join(photoFolderIn(dataDir), name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const path = pathOf(name);
      const madeFolder = await mkdir(dirname(path), { recursive: true });
      // The photo and its name are on the disk before the upload is acknowledged.
      await writeFile(path, bytes, { flush: true });
      await flush(dirname(path));
      if (madeFolder) {
        await Promise.all([photoFolderIn(dataDir), dataDir].map(flush));
      }
    },
    get: name =>
      readFile(pathOf(name)).catch(error =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    remove: name => rm(pathOf(name), { force: true }),
  };
}
