import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '../../rules/limits.js';
import { USAGE_KEPT_DAYS } from '../../rules/schemas/usage.js';
import { DEMO_MODERATOR } from '../config.js';
import { startServer } from '../testing/harness.js';

const VIEW = { installId: 'a'.repeat(32), name: 'screen_view', screen: 'Map' };

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

test('an event cannot carry free text or coordinates', async () => {
  for (const extra of [{ name: 'evo 9m' }, { screen: 'l/12' }, { lat: 36 }]) {
    const event = { ...VIEW, ...extra };
    const { status } = await server.visitor.call('POST', '/usage', event);
    assert.equal(status, 400);
  }
});

test('events are counted, and dropped when their time is up', async () => {
  const moderator = await server.signUp({ email: DEMO_MODERATOR });
  const counts = () => moderator.getAll('/moderation/usage');
  await server.visitor.post('/usage', VIEW);
  await server.visitor.post('/usage', VIEW);
  assert.deepEqual(await counts(), [
    { name: 'screen_view', screen: 'Map', count: 2, devices: 1 },
  ]);
  server.clock.advance((USAGE_KEPT_DAYS - 1) * DAY);
  await server.visitor.post('/usage', VIEW);
  server.clock.advance(2 * DAY);
  await server.runJobs();
  assert.equal((await counts())[0].count, 1);
});
