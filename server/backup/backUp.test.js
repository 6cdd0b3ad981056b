import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import {
  cp,
  readdir,
  readFile,
  rm,
  truncate,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sqliteFileIn } from '../db/connect.js';
import { photoFolderIn } from '../media/diskStore.js';
import {
  answersOf,
  assertTakesWrites,
  fillMarket,
} from '../testing/fullMarket.js';
import { refuse, succeed } from '../testing/serverProcess.js';
import {
  filesIn,
  rowsIn,
  storageFor,
  withDatabase,
  withServer,
} from '../testing/storage.js';

const photosIn = ({ DATA_DIR }) => filesIn(photoFolderIn(DATA_DIR));
const photoPath = (folder, key) =>
  join(photoFolderIn(folder), key.slice(0, 2), `${key}.jpg`);

async function placesFor(t) {
  const [original, copy, shelf] = await Promise.all(
    [1, 2, 3].map(() => storageFor(t)),
  );
  return {
    original,
    copy,
    shelf: shelf.DATA_DIR,
    backup: join(shelf.DATA_DIR, 'monday'),
  };
}

/** A stopped installation with two listings, and the keys of their photos. */
const postTwice = settings =>
  withServer(settings, Date.now(), async server => {
    const post = async () =>
      (await (await server.signUp()).publish()).photos[0].key;
    return [await post(), await post()];
  });

test('a running server comes back with the same rows, photos and answers', async t => {
  const { original, copy, backup } = await placesFor(t);
  const { market, rows, answers } = await withServer(
    original,
    Date.now(),
    async server => {
      const filled = await fillMarket(server);
      const seen = await answersOf(server, filled);
      await succeed(['backup', backup], original);
      return {
        market: filled,
        answers: seen,
        rows: await rowsIn(server.ctx.db),
      };
    },
  );
  const unused = Object.keys(rows).filter(table => rows[table].length === 0);
  assert.deepEqual(unused, [], 'fillMarket must put a row into every table');

  const asWritten = await filesIn(backup);
  await succeed(['restore', backup], copy);
  assert.deepEqual(await filesIn(backup), asWritten);
  assert.deepEqual(await withDatabase(copy, rowsIn), rows);
  assert.deepEqual(await photosIn(copy), await photosIn(original));
  await withServer(copy, market.time, async server => {
    assert.deepEqual(await answersOf(server, market), answers);
    await assertTakesWrites(server, market);
  });
});

test('while people post and leave, each backup holds exactly the photos of its rows', async t => {
  const { original, shelf } = await placesFor(t);
  await withServer(original, Date.now(), async server => {
    const acknowledged = [];
    let isBusy = true;
    async function comeAndGo() {
      while (isBusy) {
        const [stayer, leaver] = [await server.signUp(), await server.signUp()];
        await leaver.publish();
        acknowledged.push(Number((await stayer.publish()).id));
        await leaver.delete('/me');
        await server.runJobs();
      }
    }
    const crowd = Promise.all([comeAndGo(), comeAndGo(), comeAndGo()]);
    try {
      for (const name of ['one', 'two', 'three']) {
        const backup = { DATA_DIR: join(shelf, name) };
        const before = [...acknowledged];
        assert.doesNotMatch(
          await succeed(['backup', backup.DATA_DIR], original),
          /Warning/,
        );

        const { listings, uploads } = await withDatabase(backup, rowsIn);
        const keys = uploads.map(upload => upload.key);
        const files = await photosIn(backup);
        assert.deepEqual(
          Object.keys(files)
            .map(path => path.slice(3))
            .sort(),
          keys.flatMap(key => [`${key}.jpg`, `${key}.thumb.jpg`]).sort(),
        );
        const shown = listings.flatMap(listing => JSON.parse(listing.photos));
        assert.ok(shown.every(photo => keys.includes(photo.key)));
        assert.ok(
          before.every(id => listings.some(listing => listing.id === id)),
        );
      }
    } finally {
      isBusy = false;
      await crowd;
    }
  });
});

test('an upload that is half written is left out, so that the app sends it again', async t => {
  const { original, backup } = await placesFor(t);
  await withServer(original, Date.now(), async server => {
    const rider = await server.signUp();
    const [whole, half] = [await rider.upload(), await rider.upload()];
    await truncate(photoPath(original.DATA_DIR, half.key), 100);
    await succeed(['backup', backup], original);
    const { uploads } = await withDatabase({ DATA_DIR: backup }, rowsIn);
    assert.deepEqual(
      uploads.map(upload => upload.key),
      [whole.key],
    );
  });
});

test('a lost photo is a warning; a backup that fails leaves nothing behind', async t => {
  const { original, copy, shelf, backup } = await placesFor(t);
  const keys = await postTwice(original);
  await rm(photoPath(original.DATA_DIR, keys[0]));
  assert.match(
    await succeed(['backup', backup], original),
    /Warning: the files of 1 /,
  );
  await refuse(['backup', backup], original, /is not empty/);

  const next = ['backup', join(shelf, 'tuesday')];
  await rm(photoPath(original.DATA_DIR, keys[1]));
  await refuse(next, original, /None of the 2 photos was found/);
  await refuse(next, copy, /holds no Kite Gear database/);
  await refuse(
    next,
    { ...original, DATABASE_URL: 'postgres://unused' },
    /pg_dump/,
  );
  assert.deepEqual(await readdir(shelf), ['monday']);
  assert.deepEqual(await readdir(copy.DATA_DIR), []);
});

test('a restore refuses existing data and every kind of damage, and writes nothing', async t => {
  const { original, copy, shelf, backup } = await placesFor(t);
  const [key] = await postTwice(original);
  await succeed(['backup', backup], original);
  const before = await filesIn(original.DATA_DIR);
  await refuse(['restore', backup], original, /never overwrites/);
  assert.deepEqual(await filesIn(original.DATA_DIR), before);

  const broken = join(shelf, 'broken');
  const manifest = join(broken, 'backup.json');
  const dataDir = join(copy.DATA_DIR, 'new');
  const damages = [
    [() => rm(manifest), /not a finished backup/],
    [
      () => writeFile(manifest, '{"format": 2, "release": "9.0.0"}'),
      /newer release.*9\.0\.0/,
    ],
    [() => truncate(join(broken, 'SHA256SUMS'), 82), /SHA256SUMS has changed/],
    [
      () => truncate(sqliteFileIn(broken), 4096),
      /kitegear\.sqlite has changed/,
    ],
    [() => rm(photoPath(broken, key)), /\.jpg is missing/],
    [
      async () =>
        writeFile(
          photoPath(broken, key),
          (await readFile(photoPath(broken, key))).reverse(),
        ),
      /\.jpg has changed/,
    ],
  ];
  for (const [damage, message] of damages) {
    await cp(backup, broken, { recursive: true });
    await damage();
    await refuse(['restore', broken], { DATA_DIR: dataDir }, message);
    assert.equal(existsSync(dataDir), false);
  }
});
