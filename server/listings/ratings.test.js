import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ana, ben, codeOf, server } from '../testing/twoRiders.js';
import { connectSocket } from '../testing/socket.js';

const ratingsPath = listing => `/listings/${listing.id}/ratings`;
const pendingOf = async user =>
  (await user.getAll('/me/ratings/pending')).map(deal => deal.person.id);

async function dealWithBen(fields) {
  const listing = await ana.publish(fields);
  const { id } = await ben.post('/conversations', { listingId: listing.id });
  const socket = await connectSocket(server, ben);
  await socket.send({ conversationId: id, text: 'Deal' });
  return ana.patch(`/listings/${listing.id}`, {
    status: 'sold',
    buyerId: ben.id,
  });
}

test('the two rate each other once, even in parallel', async () => {
  const listing = await dealWithBen();
  const path = ratingsPath(listing);
  assert.deepEqual(
    [await pendingOf(ana), await pendingOf(ben)],
    [[ben.id], [ana.id]],
  );
  assert.equal((await ben.get(`${path}/mine`)).canRate, true);

  await Promise.all(
    [1, 2, 3, 4].flatMap(() => [
      ben.post(path, { stars: 4, note: ' Fair deal ' }),
      ana.post(path, { stars: 5 }),
    ]),
  );
  assert.equal(await codeOf(ben, 'POST', path, { stars: 1 }), 'state');
  assert.equal((await ben.get(`${path}/mine`)).canRate, false);
  assert.deepEqual(await pendingOf(ben), []);

  const { owner } = await server.visitor.get(`/listings/${listing.id}`);
  assert.deepEqual([owner.ratingCount, owner.ratingAverage], [1, 4]);
  const got = async user =>
    (await server.visitor.getAll(`/users/${user.id}/ratings`)).map(
      ({ stars, note, rater, raterRole }) => [stars, note, rater.id, raterRole],
    );
  assert.deepEqual(await got(ana), [[4, 'Fair deal', ben.id, 'buyer']]);
  assert.deepEqual(await got(ben), [[5, null, ana.id, 'seller']]);
});

test('nobody else can rate, and nobody without a deal', async () => {
  const path = ratingsPath(await dealWithBen());
  const cleo = await server.signUp();
  assert.equal(await codeOf(cleo, 'POST', path, { stars: 1 }), 'forbidden');
  assert.deepEqual(await cleo.get(`${path}/mine`), {
    canRate: false,
    person: null,
  });
  for (const stars of [0, 6, 4.5, '5', undefined]) {
    assert.equal(await codeOf(ben, 'POST', path, { stars }), 'validation');
  }

  const unclaimed = await ana.publish();
  await ana.patch(`/listings/${unclaimed.id}`, { status: 'sold' });
  for (const user of [ana, ben]) {
    assert.equal(
      await codeOf(user, 'POST', ratingsPath(unclaimed), { stars: 5 }),
      'forbidden',
    );
  }
});

test('deleting the listing or blocking the buyer does not dodge a rating', async () => {
  const listing = await dealWithBen();
  await ana.delete(`/listings/${listing.id}`);
  await ana.put(`/blocks/${ben.id}`);
  assert.deepEqual(
    [await pendingOf(ana), await pendingOf(ben)],
    [[], [ana.id]],
  );
  await ben.post(ratingsPath(listing), { stars: 1, note: 'It leaks' });

  const path = `/users/${ana.id}/ratings`;
  assert.equal((await server.visitor.getAll(path)).length, 1);
  assert.deepEqual(await ana.getAll(path), []);
});

test('a deleted account leaves its stars, without name or note', async () => {
  const path = ratingsPath(await dealWithBen({ type: 'wanted' }));
  await ben.post(path, { stars: 3, note: 'Greetings from Ben' });
  await ben.delete('/me');
  const [{ stars, note, rater, raterRole }] = await ana.getAll(
    `/users/${ana.id}/ratings`,
  );
  assert.deepEqual(
    [stars, note, rater.displayName, raterRole],
    [3, null, 'Deleted user', 'seller'],
  );
  assert.deepEqual(await pendingOf(ana), []);
});
