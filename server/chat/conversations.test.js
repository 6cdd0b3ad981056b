import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { connectSocket, say } from '../testing/socket.js';

const MODERATOR = 'moderator@test.example';

let server;
let ana;
let ben;
let listing;

before(async () => {
  server = await startServer({ MODERATOR_EMAILS: MODERATOR });
});
after(() => server.close());
beforeEach(async () => {
  ana = await server.signUp({ displayName: 'Ana' });
  ben = await server.signUp({ displayName: 'Ben' });
  listing = await ana.publish();
});

const ask = (user = ben) =>
  user.post('/conversations', { listingId: listing.id });
const codeOf = async (user, ...request) =>
  (await user.call(...request)).body.code;
const refusalOf = (user, subject) =>
  codeOf(user, 'POST', '/conversations', subject);
const seqsOf = items => items.map(message => message.seq);
const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

test('a conversation reaches the seller with its first message', async () => {
  const { id } = await ask();
  assert.deepEqual(await ana.getAll('/conversations'), []);

  const message = await say(server, ben, id, '  Still\navailable? ');
  const [conversation] = await ana.getAll('/conversations');
  assert.equal(message.text, 'Still\navailable?');
  assert.equal(conversation.listingId, listing.id);
  assert.deepEqual(conversation.participantIds, [ben.id, ana.id]);
  assert.equal(conversation.lastMessagePreview, 'Still available?');
  assert.equal(conversation.lastMessageAt, message.sentAt);
  assert.deepEqual(conversation.unread, { [ana.id]: 1 });
  assert.equal(conversation.other.displayName, 'Ben');
  assert.equal(conversation.listing.location, undefined);
  assert.deepEqual((await ask()).unread, { [ben.id]: 0 });
});

test('parallel requests make one conversation per listing and buyer, and one per pair', async () => {
  const idsOf = async requests =>
    new Set((await Promise.all(requests)).map(({ id }) => id));
  assert.equal((await idsOf(range(1, 10).map(() => ask()))).size, 1);
  const general = range(1, 5).flatMap(() => [
    ana.post('/conversations', { userId: ben.id }),
    ben.post('/conversations', { userId: ana.id }),
  ]);
  assert.equal((await idsOf(general)).size, 1);
  assert.equal((await general[0]).listingId, null);
});

test('a conversation needs one subject that exists and is not oneself', async () => {
  assert.equal(await refusalOf(ana, { listingId: listing.id }), 'forbidden');
  assert.equal(await refusalOf(ana, { userId: ana.id }), 'forbidden');
  assert.equal(await refusalOf(ben, {}), 'validation');
  assert.equal(
    await refusalOf(ben, { listingId: listing.id, userId: ana.id }),
    'validation',
  );
  assert.equal(await refusalOf(ben, { listingId: 'nope' }), 'not_found');
  assert.equal(await refusalOf(ben, { userId: '999' }), 'not_found');
  assert.equal(
    await refusalOf(server.visitor, { userId: ana.id }),
    'unauthorized',
  );
});

for (const [status, code] of [
  ['sold', 'sold'],
  ['deleted', 'sold'],
  ['paused', 'not_found'],
]) {
  test(`a ${status} listing keeps its conversations and takes no new one`, async () => {
    const { id } = await ask();
    const path = `/listings/${listing.id}`;
    await (status === 'deleted'
      ? ana.delete(path)
      : ana.patch(path, { status }));

    await say(server, ben, id, 'Anything else?');
    const again = await ask();
    assert.equal(again.id, id);
    assert.equal(again.listing.status, status);
    assert.equal(again.listing.title, listing.title);
    const late = await server.signUp();
    assert.equal(await refusalOf(late, { listingId: listing.id }), code);
  });
}

test('a block refuses conversations in both directions', async () => {
  const { id } = await ask();
  await ana.put(`/blocks/${ben.id}`);
  assert.equal(await refusalOf(ben, { listingId: listing.id }), 'blocked');
  assert.equal(await refusalOf(ben, { userId: ana.id }), 'blocked');
  assert.equal(await refusalOf(ana, { userId: ben.id }), 'blocked');
  assert.equal((await ben.get(`/conversations/${id}`)).closed, 'blocked');
});

test('history pages backward, and forward from a seq', async () => {
  const { id: conversationId } = await ask();
  const socket = await connectSocket(server, ben);
  await Promise.all(
    range(1, 45).map(n => socket.send({ conversationId, text: `${n}` })),
  );
  const path = `/conversations/${conversationId}/messages`;
  assert.equal((await ana.get(path)).items.length, 20);
  assert.deepEqual(seqsOf(await ana.getAll(path)), range(1, 45).reverse());
  assert.deepEqual(seqsOf(await ana.getAll(path, { after: 2 })), range(3, 45));
  for (const query of ['after=-1', 'after=1e20', 'after=', 'cursor=x']) {
    assert.equal(await codeOf(ana, 'GET', `${path}?${query}`), 'validation');
  }
});

test('the inbox pages with the latest message first', async () => {
  const ids = [];
  for (let count = 0; count < 23; count += 1) {
    const { id: userId } = await server.signUp();
    server.clock.advance(1);
    ids.unshift((await ben.post('/conversations', { userId })).id);
  }
  await say(server, ben, ids.at(-1), 'Back on top');
  assert.deepEqual(
    (await ben.getAll('/conversations')).map(({ id }) => id),
    [ids.at(-1), ...ids.slice(0, -1)],
  );
});

test('reading leaves later messages unread, and never goes back or ahead', async () => {
  const { id } = await ask();
  for (const user of [ben, ana, ben, ben]) {
    await say(server, user, id, 'Hi');
  }
  const read = async seq =>
    (await ana.post(`/conversations/${id}/read`, { seq })).unread;
  assert.equal(await read(1), 2);
  assert.equal(await read(3), 1);
  assert.equal(await read(1), 1);
  assert.equal(await read(1000), 0);
  await say(server, ben, id, 'One more');
  assert.deepEqual(await ana.get('/conversations/unread'), { total: 1 });
});

test('an outsider gets nothing of a conversation', async () => {
  const { id } = await ask();
  const outsider = await server.signUp();
  const path = `/conversations/${id}`;
  for (const request of [
    ['GET', path],
    ['GET', `${path}/messages`],
    ['POST', `${path}/read`, { seq: 1 }],
  ]) {
    assert.equal(await codeOf(outsider, ...request), 'not_found');
  }
  await assert.rejects(say(server, outsider, id, 'Hi'), /not_found/);
});

test('a chat photo is for its two people, and for a moderator once reported', async () => {
  const { id } = await ask();
  const { key: photoKey, url } = await ben.upload();
  const message = await say(server, ben, id, { photoKey });
  const moderator = await server.signUp({ email: MODERATOR });
  const outsider = await server.signUp();
  const statuses = () =>
    Promise.all(
      [ana, ben, moderator, outsider, server.visitor].map(
        async user => (await user.call('GET', message.photoUrl)).status,
      ),
    );
  assert.equal((await ben.call('GET', url)).status, 404);
  assert.deepEqual(await statuses(), [200, 200, 404, 404, 401]);
  await ana.post(`/messages/${message.id}/report`, { reason: 'offensive' });
  assert.deepEqual(await statuses(), [200, 200, 200, 404, 401]);
});

test('a photo must be an own upload that serves nothing else', async () => {
  const { id } = await ask();
  const { key: sent } = await ana.upload();
  await say(server, ana, id, { photoKey: sent });
  const { key: foreign } = await ben.upload();
  for (const photoKey of [sent, foreign, listing.photos[0].key, 'unknown']) {
    await assert.rejects(say(server, ana, id, { photoKey }), /validation/);
  }
  assert.equal((await say(server, ana, id, 'No seq was used up')).seq, 2);
});

test('the thread of a deleted account still opens, without its photos', async () => {
  const { id } = await ask();
  await say(server, ana, id, 'Here it is');
  const { key: photoKey } = await ana.upload();
  const { photoUrl } = await say(server, ana, id, { photoKey });
  await ana.delete('/me');

  const { other, closed, listing: header } = await ask();
  assert.equal(other.displayName, 'Deleted user');
  assert.equal(closed, 'gone');
  assert.deepEqual(header.photos, []);
  const [photo, text] = await ben.getAll(`/conversations/${id}/messages`);
  assert.deepEqual([photo.photoUrl, photo.photoRemoved], [null, true]);
  assert.equal(text.text, 'Here it is');
  assert.equal(await codeOf(ben, 'GET', photoUrl), 'not_found');
  await assert.rejects(say(server, ben, id, 'Hello?'), /forbidden/);
});

test('only the owner learns who wrote about a listing', async () => {
  await ask(await server.signUp());
  await say(server, ben, (await ask()).id, 'I will take it');
  const path = `/listings/${listing.id}/enquirers`;
  assert.deepEqual(
    (await ana.getAll(path)).map(({ id }) => id),
    [ben.id],
  );
  assert.equal(await codeOf(ben, 'GET', path), 'forbidden');
});
