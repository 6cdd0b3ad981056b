import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { connectSocket } from '../testing/socket.js';

test('a stored card follows its saves and its owner, also when both change at once', async t => {
  const server = await startServer();
  t.after(() => server.close());
  const [seller, buyer] = [await server.signUp(), await server.signUp()];
  const [sold, kept] = [await seller.publish(), await seller.publish()];
  async function currentCard() {
    const { items } = await server.visitor.get('/listings');
    const card = items.find(({ id }) => id === kept.id);
    const opened = await server.visitor.get(`/listings/${kept.id}`);
    assert.deepEqual(opened, { ...opened, ...card });
    return card;
  }

  const { key, thumbUrl } = await seller.upload();
  await Promise.all([
    buyer.put(`/saves/${kept.id}`),
    seller.patch('/me', { avatarKey: key }),
  ]);
  const saved = await currentCard();
  assert.deepEqual([saved.saveCount, saved.owner.avatarUrl], [1, thumbUrl]);

  const chat = await buyer.post('/conversations', { listingId: sold.id });
  const socket = await connectSocket(server, buyer);
  await socket.send({ conversationId: chat.id, text: 'Deal' });
  await seller.patch(`/listings/${sold.id}`, {
    status: 'sold',
    buyerId: buyer.id,
  });
  await buyer.post(`/listings/${sold.id}/ratings`, { stars: 4 });
  assert.equal((await currentCard()).owner.ratingAverage, 4);

  await buyer.delete('/me');
  assert.equal((await currentCard()).saveCount, 0);
});
