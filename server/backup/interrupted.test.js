import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { diskStore, photoFolderIn } from '../media/diskStore.js';
import { refuse, runCli, succeed } from '../testing/serverProcess.js';
import {
  filesIn,
  rowsIn,
  storageFor,
  withDatabase,
  withServer,
} from '../testing/storage.js';

/** Settings with which a backup reads the photos over HTTP, so that `interrupt` runs before it gets its first. */
async function interruptedBy(t, settings, interrupt) {
  let interruption;
  const store = createServer(async (request, response) => {
    await (interruption ??= interrupt());
    const bytes = await diskStore(settings.DATA_DIR).get(basename(request.url));
    response
      .writeHead(bytes ? 200 : 404)
      .end(bytes ?? '<Error><Code>NoSuchKey</Code></Error>');
  });
  await once(store.listen(0, '127.0.0.1'), 'listening');
  t.after(() => store.close());
  return {
    ...settings,
    S3_URL: `http://key:secret@127.0.0.1:${store.address().port}/photos`,
  };
}

test('a photo deleted before the backup reaches it makes it take a later moment', async t => {
  const [original, backup] = [await storageFor(t), await storageFor(t)];
  await withServer(original, Date.now(), async server => {
    const [stayer, leaver] = [await server.signUp(), await server.signUp()];
    await Promise.all([stayer.publish(), leaver.publish()]);
    const settings = await interruptedBy(t, original, async () => {
      await leaver.delete('/me');
      await stayer.publish({ photos: [await stayer.upload()] });
      await server.runJobs();
    });
    assert.doesNotMatch(
      await succeed(['backup', backup.DATA_DIR], settings),
      /Warning/,
    );
    assert.deepEqual(
      await withDatabase(backup, rowsIn),
      await rowsIn(server.ctx.db),
    );
  });
  assert.deepEqual(
    await filesIn(photoFolderIn(backup.DATA_DIR)),
    await filesIn(photoFolderIn(original.DATA_DIR)),
  );
});

test('what is posted while the photos are copied is in neither the rows nor the files', async t => {
  const [original, backup] = [await storageFor(t), await storageFor(t)];
  await withServer(original, Date.now(), async server => {
    const rider = await server.signUp();
    await rider.publish();
    await server.runJobs();
    const rows = await rowsIn(server.ctx.db);
    const photos = await filesIn(photoFolderIn(original.DATA_DIR));
    const settings = await interruptedBy(t, original, async () =>
      rider.publish({ photos: [await rider.upload()] }),
    );
    await succeed(['backup', backup.DATA_DIR], settings);
    assert.equal((await rider.getAll('/me/listings')).length, 2);
    assert.deepEqual(await withDatabase(backup, rowsIn), rows);
    assert.deepEqual(await filesIn(photoFolderIn(backup.DATA_DIR)), photos);
  });
});

test('a killed backup neither looks whole nor restores', async t => {
  const [original, { DATA_DIR: shelf }] = [
    await storageFor(t),
    await storageFor(t),
  ];
  await withServer(original, Date.now(), async server =>
    (await server.signUp()).publish(),
  );
  const settings = await interruptedBy(t, original, () =>
    run.child.kill('SIGKILL'),
  );
  const run = runCli(['backup', join(shelf, 'monday')], settings);
  assert.equal((await run.ended).signal, 'SIGKILL');

  const names = await readdir(shelf);
  assert.match(names.join(), /^monday\.unfinished-\w+$/);
  await refuse(
    ['restore', join(shelf, names[0])],
    await storageFor(t),
    /not a finished backup/,
  );
});
