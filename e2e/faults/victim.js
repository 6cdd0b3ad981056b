import assert from 'node:assert/strict';
import { createStorage } from '../../server/testing/harness.js';
import { startServerProcess } from '../../server/testing/serverProcess.js';

/** A server process with an empty DATA_DIR, both gone when the test `t` ends. */
export async function startVictim(t, settings, options) {
  const storage = await createStorage(null);
  const server = await startServerProcess(
    { ...storage.settings, ...settings },
    { mode: 'local', ...options },
  );
  t.after(() => server.stop('SIGKILL').then(storage.remove));
  return server;
}

/** The answer must be the refusal that clients retry, and its message must name `cause`. */
export function assertOutage({ status, body }, cause) {
  assert.deepEqual([status, body.code], [503, 'unavailable']);
  assert.match(body.message, cause);
}
