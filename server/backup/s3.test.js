import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { findMinio, startMinio } from '../../scripts/minio.js';
import { photoFolderIn } from '../media/diskStore.js';
import { answersOf, fillMarket } from '../testing/fullMarket.js';
import { POSTGRES } from '../testing/harness.js';
import { refuse, succeed } from '../testing/serverProcess.js';
import {
  filesIn,
  rowsIn,
  storageFor,
  withDatabase,
  withServer,
} from '../testing/storage.js';

const needsBoth = {
  skip: !(POSTGRES && findMinio()) && 'needs TEST_DATABASE_URL and MinIO',
};

test(
  'photos move to S3, and a backup fetches them from there',
  needsBoth,
  async t => {
    const minio = await startMinio();
    t.after(minio.stop);
    const embedded = await storageFor(t);
    const target = { ...(await storageFor(t, POSTGRES)), S3_URL: minio.url };
    const { market, answers } = await withServer(
      embedded,
      Date.now(),
      async server => {
        const filled = await fillMarket(server);
        return { market: filled, answers: await answersOf(server, filled) };
      },
    );
    const photos = await filesIn(photoFolderIn(embedded.DATA_DIR));

    const move = { ...target, DATA_DIR: embedded.DATA_DIR };
    await refuse(
      ['move'],
      { ...move, S3_URL: `${minio.url}-absent` },
      /photo store cannot be used/,
    );
    assert.deepEqual(await withDatabase(target, rowsIn), {});
    await succeed(['move'], move);
    assert.deepEqual(
      (await minio.fileNames()).sort(),
      Object.keys(photos)
        .map(path => basename(path))
        .sort(),
    );
    // This server's DATA_DIR is empty.
    await withServer(target, market.time, async server =>
      assert.deepEqual(await answersOf(server, market), answers),
    );

    const backup = join(target.DATA_DIR, 'backup');
    await succeed(['backup', backup], { ...embedded, S3_URL: minio.url });
    assert.deepEqual(await filesIn(photoFolderIn(backup)), photos);
  },
);
