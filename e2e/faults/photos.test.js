import assert from 'node:assert/strict';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startMinio } from '../../scripts/minio.js';
import { photoFolderIn } from '../../server/media/diskStore.js';
import { openPhotoStore } from '../../server/media/photoStore.js';
import { drawPhoto, photoForm, signUp } from '../../server/testing/client.js';
import { NOT_FOREVER, until } from '../../server/testing/until.js';
import { assertOutage, startVictim } from './victim.js';

const CAUSE = /Photos cannot be reached/;
// As a busy server does. A timeout that nothing holds on to is lost then.
const COLLECTS_GARBAGE = [
  '--expose-gc',
  '--import=data:text/javascript,setInterval(gc,2000)',
];

async function sufferOutage(server, { fail, recover, fileNames }) {
  const [ana, leaver] = [await signUp(server), await signUp(server)];
  const listing = await ana.publish();
  const { url } = listing.photos[0];
  const bytes = await ana.get(url);
  const { key } = await leaver.upload();
  const holdsLeaversPhoto = async () =>
    (await fileNames()).some(name => name.includes(key));
  assert.ok(await holdsLeaversPhoto());
  const logged = server.output().length;

  await fail();
  await leaver.delete('/me');
  const answers = await Promise.all([
    ana.call('POST', '/media', photoForm(await drawPhoto())),
    ana.call('GET', url),
  ]);
  answers.forEach(answer => assertOutage(answer, CAUSE));
  assert.equal((await ana.get('/listings')).items[0].id, listing.id);
  await until('the failed deletion to be logged', () =>
    server.output().includes('"job":"deletePhotoFiles"', logged),
  );

  await recover();
  assert.deepEqual(await ana.get(url), bytes);
  assert.deepEqual(await ana.get((await ana.upload()).url), bytes);
  await until('the deletion', async () => !(await holdsLeaversPhoto()));
}

test('a failing disk is refused clearly, and deletions wait for it', async t => {
  const server = await startVictim(t, {});
  const folder = photoFolderIn(server.env.DATA_DIR);
  await sufferOutage(server, {
    // A file in the folder's place fails every call, for root too.
    fail: () =>
      rename(folder, `${folder}-away`).then(() => writeFile(folder, '')),
    recover: () => rm(folder).then(() => rename(`${folder}-away`, folder)),
    fileNames: () => readdir(folder, { recursive: true }),
  });
});

test('a failing S3 store is refused clearly, and deletions wait for it', async t => {
  const minio = await startMinio();
  t.after(minio.stop);
  const server = await startVictim(
    t,
    { S3_URL: minio.url },
    { nodeArgs: COLLECTS_GARBAGE },
  );
  const { fileNames } = minio;

  await t.test('when it is down', () =>
    sufferOutage(server, {
      fail: minio.halt,
      recover: minio.resume,
      fileNames,
    }),
  );

  await t.test('when it hangs', NOT_FOREVER, () =>
    sufferOutage(server, {
      fail: minio.freeze,
      recover: minio.thaw,
      fileNames,
    }),
  );

  await t.test(
    'a missing bucket or a wrong secret is not taken for a missing photo',
    async () => {
      const storeAt = url =>
        openPhotoStore({ s3: { url, region: 'us-east-1' } });
      assert.equal(await storeAt(minio.url).get('absent.jpg'), null);
      const wrongUrls = {
        NoSuchBucket: `${minio.url}-absent`,
        SignatureDoesNotMatch: minio.url.replace('@', 'x@'),
      };
      for (const [reason, url] of Object.entries(wrongUrls)) {
        for (const call of ['get', 'remove']) {
          await assert.rejects(storeAt(url)[call]('absent.jpg'), error =>
            error.cause.message.includes(reason),
          );
        }
      }
    },
  );
});
