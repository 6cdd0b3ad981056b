import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const photoFolderIn = dataDir => join(dataDir, 'photos');

export function diskStore(dataDir) {
  const pathOf = name => join(photoFolderIn(dataDir), name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const path = pathOf(name);
      await mkdir(dirname(path), { recursive: true });
      // The photo and its name are on the disk before the upload is acknowledged.
      await writeFile(path, bytes, { flush: true });
      const folder = await open(dirname(path));
      await folder.sync().finally(() => folder.close());
    },
    get: name =>
      readFile(pathOf(name)).catch(error =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    remove: name => rm(pathOf(name), { force: true }),
  };
}
