import assert from 'node:assert/strict';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { headersOf } from '../testing/cappedServer.js';
import { signUp } from '../testing/client.js';
import { createStorage } from '../testing/harness.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { until } from '../testing/until.js';

const HALF_A_FORM =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nthe first bytes';

async function beginUpload(t) {
  const { settings, remove } = await createStorage();
  const temporary = join(settings.DATA_DIR, 'tmp');
  await mkdir(temporary);
  const server = await startServerProcess(
    { ...settings, TMPDIR: temporary },
    { mode: 'local' },
  );
  t.after(() => server.stop().then(remove));
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: headersOf(
      await signUp(server),
      'multipart/form-data; boundary=edge',
    ),
  });
  upload.on('error', () => {});
  const watcher = watch(temporary);
  upload.write(HALF_A_FORM);
  await once(watcher, 'change');
  watcher.close();
  return { server, upload, temporary };
}

test('an upload under way has no name on the disk, so a kill leaves nothing', async t => {
  const { upload, temporary } = await beginUpload(t);
  await until(
    'the temporary folder to be empty',
    async () => (await readdir(temporary)).length === 0,
  );
  upload.destroy();
});

test('a form that breaks off is refused, and is no fault in the log', async t => {
  const { server, upload } = await beginUpload(t);
  const [response] = await once(upload.end(), 'response');
  assert.equal(response.resume().statusCode, 400);
  assert.doesNotMatch((await server.stop()).output, /"level"/);
});
