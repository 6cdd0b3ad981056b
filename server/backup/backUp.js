import { rename, rm } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { sqliteFileIn } from '../db/connect.js';
import { diskStore, flush, photoFolderIn } from '../media/diskStore.js';
import { fileNamesOf, openPhotoStore } from '../media/photoStore.js';
import { SetupError } from '../refusal.js';
import { copyPhoto, refuseWithoutPhotos } from './copyPhoto.js';
import { uploadFinder, uploadsIn, withEmbedded } from './embedded.js';
import { namesIn, photoFilesIn, withStagingFolder } from './files.js';
import { inParallel } from './inParallel.js';
import { writeManifest } from './manifest.js';

const MAX_ROUNDS = 20;

/**
 * Leaves `snapshot` in a read transaction whose attached photos are all in `copies`.
 * The server may delete one before it is reached; then a newer state is tried,
 * for which only the photos since need copying.
 */
async function holdStateAndCopyPhotos({ snapshot, live, originals, copies }) {
  const isStillUploaded = uploadFinder(live);
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    const state = {
      madeAt: new Date(),
      photos: 0,
      lostPhotos: 0,
      unfinished: [],
    };
    let isOvertaken = false;
    snapshot.exec('begin');
    await inParallel(uploadsIn(snapshot), async upload => {
      const isCopied = await copies.get(fileNamesOf(upload.key).thumb);
      if (isCopied || (await copyPhoto(upload, originals, copies))) {
        state.photos += 1;
      } else if (upload.purpose === null) {
        state.unfinished.push(upload.key);
      } else if (isStillUploaded(upload.key)) {
        state.lostPhotos += 1;
      } else {
        isOvertaken = true;
      }
    });
    if (!isOvertaken) {
      return state;
    }
    snapshot.exec('rollback');
  }
  throw new SetupError(
    'Photos were deleted faster than they could be copied, so no backup was made. Try again.',
  );
}

/** Drops the uploads that have no files, and the files that have no upload. */
async function matchUploadsToFiles(copy, folder, unfinished) {
  // Without a log, the backup's database is one file, even while it is read.
  copy.pragma('journal_mode = DELETE');
  copy
    .prepare(
      'delete from uploads where key in (select value from json_each(?))',
    )
    .run(JSON.stringify(unfinished));
  const isUploaded = uploadFinder(copy);
  for await (const path of photoFilesIn(folder)) {
    if (!isUploaded(basename(path).split('.')[0])) {
      await rm(path);
    }
  }
}

async function writeBackup(config, snapshot, folder) {
  const { madeAt, unfinished, ...counts } = await withEmbedded(
    config.dataDir,
    live =>
      holdStateAndCopyPhotos({
        snapshot,
        live,
        originals: openPhotoStore(config),
        copies: diskStore(folder),
      }),
  );
  refuseWithoutPhotos(counts);
  await snapshot.backup(sqliteFileIn(folder));
  snapshot.exec('rollback');
  await withEmbedded(folder, copy =>
    matchUploadsToFiles(copy, folder, unfinished),
  );
  await writeManifest(folder, madeAt);
  await Promise.all(
    [sqliteFileIn(folder), photoFolderIn(folder), folder].map(flush),
  );
  return counts;
}

/**
 * Copies one moment of an embedded installation, running or not, to the folder
 * `target`, which appears only once it is whole. Returns `{photos, lostPhotos}`.
 */
export async function backUp(config, target) {
  if (config.databaseUrl) {
    throw new SetupError(
      'DATABASE_URL is set, and this command backs up the embedded database only. Use pg_dump for PostgreSQL.',
    );
  }
  if ((await namesIn(target)).length > 0) {
    throw new SetupError(
      `${target} is not empty. Name a new folder for each backup.`,
    );
  }
  return withEmbedded(config.dataDir, snapshot =>
    withStagingFolder(`${target}.unfinished-`, async folder => {
      const counts = await writeBackup(config, snapshot, folder);
      await rename(folder, target);
      await flush(dirname(target));
      return counts;
    }),
  );
}
