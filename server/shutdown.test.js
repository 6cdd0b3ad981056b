import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { afterEach, beforeEach, test } from 'node:test';
import { signUpByMail } from './testing/client.js';
import { createStorage } from './testing/harness.js';
import { openMailbox, productionSettings } from './testing/mailbox.js';
import { startServerProcess } from './testing/serverProcess.js';
import { connectSocket } from './testing/socket.js';

let mailbox, storage, server, rider;

beforeEach(async () => {
  [mailbox, storage] = await Promise.all([openMailbox(), createStorage()]);
  server = await startServerProcess({
    ...storage.settings,
    ...productionSettings(mailbox),
  });
  rider = await signUpByMail(server, mailbox);
});
afterEach(async () => {
  await server.stop('SIGKILL');
  await Promise.all([mailbox.close(), storage.remove()]);
});

/** A request that the server has taken up, and whose body is still to come. */
async function beginProfileChange() {
  const change = request(`${server.url}/me`, {
    method: 'PATCH',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${rider.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(change, 'continue');
  return change;
}

test('SIGTERM closes sockets cleanly, finishes a request in flight and exits with 0', async () => {
  const socket = await connectSocket(server, rider);
  const change = await beginProfileChange();
  const ended = server.stop();
  assert.equal(await socket.closed, 1001);
  // As when a terminal and npm both pass the signal on.
  server.stop();

  change.end(JSON.stringify({ displayName: 'Last Minute' }));
  const [response] = await once(change, 'response');
  assert.equal(response.resume().statusCode, 200);
  const { code, output } = await ended;
  assert.equal(code, 0, output);
  assert.doesNotMatch(output, /cutting off/);

  await server.start();
  assert.equal((await rider.get('/me')).displayName, 'Last Minute');
});

test('a client that never finishes is cut off, and the exit is still 0', async () => {
  const change = await beginProfileChange();
  const cut = once(change, 'error');
  const { code, output } = await server.stop();
  assert.equal(code, 0, output);
  assert.match(output, /cutting off/);
  assert.equal((await cut)[0].code, 'ECONNRESET');
});
