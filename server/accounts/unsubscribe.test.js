import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { unsubscribeUrl } from './notificationMail.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

async function mailed(kinds) {
  const user = await server.signUp();
  const switchedOff = async () =>
    Object.entries((await user.get('/me')).notifications)
      .filter(([, wanted]) => !wanted)
      .map(([kind]) => kind);
  return { url: unsubscribeUrl(server.ctx, user.id, kinds), switchedOff };
}

test('opening the link asks first and changes nothing', async () => {
  const { url, switchedOff } = await mailed(['messages']);
  assert.match(await (await fetch(url)).text(), /<form method="post"/);
  assert.deepEqual(await switchedOff(), []);
});

test('a mail program’s one click works in both encodings', async () => {
  for (const body of [new URLSearchParams(), new FormData()]) {
    const { url, switchedOff } = await mailed(['matches', 'expired']);
    body.set('List-Unsubscribe', 'One-Click');
    assert.equal((await fetch(url, { method: 'POST', body })).status, 200);
    assert.deepEqual(await switchedOff(), ['matches', 'expired']);
  }
});

test('a changed or cut link switches nothing off', async () => {
  const { url, switchedOff } = await mailed(['matches']);
  for (const link of [url.replace('matches', 'messages'), url.split('&')[0]]) {
    const response = await fetch(link, { method: 'POST' });
    assert.equal(response.status, 400);
    assert.match(await response.text(), /does not work/);
  }
  assert.deepEqual(await switchedOff(), []);
});
