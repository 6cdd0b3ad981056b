import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { connectSocket, say } from '../testing/socket.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

test('a change reaches the owner and those who wrote about the listing, and nobody else', async () => {
  const users = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const [owner, buyer, onlooker] = users;
  const { id: listingId } = await owner.publish();
  const { id } = await buyer.post('/conversations', { listingId });
  await say(server, buyer, id, 'Any repairs?');
  await onlooker.post('/conversations', { listingId });
  const [owners, buyers, onlookers] = await Promise.all(
    users.map(user => connectSocket(server, user)),
  );

  await owner.patch(`/listings/${listingId}`, { status: 'sold' });
  assert.deepEqual(await owners.next('listing:update'), { listingId });
  assert.deepEqual(await buyers.next('listing:update'), { listingId });
  await owner.delete(`/listings/${listingId}`);
  assert.deepEqual(await buyers.next('listing:update'), { listingId });

  onlookers.emit('ping');
  await onlookers.next('pong');
  assert.deepEqual(
    onlookers.frames.map(frame => frame.event),
    ['pong'],
  );
});
