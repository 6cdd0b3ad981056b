import { copyFile, link, readFile, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { sqliteFileIn } from '../db/connect.js';
import { flush, photoFolderIn } from '../media/diskStore.js';
import { openPhotoStore } from '../media/photoStore.js';
import { SetupError } from '../refusal.js';
import { withEmbedded } from './embedded.js';
import { namesIn, withStagingFolder } from './files.js';
import { inParallel } from './inParallel.js';
import { checkBackup, filesOfBackup } from './manifest.js';

async function refuseExistingData(dataDir) {
  const paths = (await namesIn(dataDir)).map(name => join(dataDir, name));
  // A log left beside the database would be played into the restored one.
  const isData = path =>
    path.startsWith(sqliteFileIn(dataDir)) || path === photoFolderIn(dataDir);
  if (paths.some(isData)) {
    throw new SetupError(
      `${dataDir} holds data already, which a restore never overwrites. Move it away, or choose another DATA_DIR.`,
    );
  }
}

/** Puts the backup in `source` into an empty data folder, and returns its manifest. */
export async function restore({ databaseUrl, dataDir, s3 }, source) {
  if (databaseUrl) {
    throw new SetupError(
      'DATABASE_URL is set, and a backup restores to the embedded database. Restore without it, then run "kitegear move".',
    );
  }
  await refuseExistingData(dataDir);
  const manifest = await checkBackup(source);
  await withStagingFolder(
    join(dataDir, 'unfinished-restore-'),
    async folder => {
      await copyFile(sqliteFileIn(source), sqliteFileIn(folder));
      await withEmbedded(folder, copy => copy.pragma('journal_mode = WAL'));
      const store = openPhotoStore({ s3, dataDir: folder });
      await inParallel(filesOfBackup(source), async ({ path }) => {
        if (path.startsWith(photoFolderIn(source))) {
          await store.put(basename(path), await readFile(path));
        }
      });
      await Promise.all(
        [sqliteFileIn(folder), photoFolderIn(folder)].map(flush),
      );

      // A server may have been started on the folder meanwhile.
      await refuseExistingData(dataDir);
      await rename(photoFolderIn(folder), photoFolderIn(dataDir));
      // Unlike a rename, a link never replaces a file.
      await link(sqliteFileIn(folder), sqliteFileIn(dataDir));
      await flush(dataDir);
    },
  );
  return manifest;
}
