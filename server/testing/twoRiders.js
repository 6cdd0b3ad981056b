// Importing this gives a test file one server, and each of its tests a new Ana and Ben.
import { after, beforeEach } from 'node:test';
import { TARIFA } from './client.js';
import { startServer } from './harness.js';

export const server = await startServer({ MAX_POSTS_PER_DAY: '50' });
export let ana;
export let ben;

after(() => server.close());
beforeEach(async () => {
  ana = await server.signUp({ displayName: 'Ana', homeSpot: TARIFA });
  ben = await server.signUp({ displayName: 'Ben' });
});

export const codeOf = async (client, ...request) =>
  (await client.call(...request)).body.code;
