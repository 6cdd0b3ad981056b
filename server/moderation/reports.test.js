import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '../../rules/limits.js';
import { DEMO_MODERATOR } from '../config.js';
import { startServer } from '../testing/harness.js';
import { connectSocket, say } from '../testing/socket.js';

let server;
let moderator;
let riders;
before(async () => {
  server = await startServer();
  moderator = await server.signUp({ email: DEMO_MODERATOR });
  riders = await Promise.all([1, 2, 3, 4, 5].map(() => server.signUp()));
});
after(() => server.close());

async function posted(fields) {
  const owner = await server.signUp();
  const { id, photos } = await owner.publish(fields);
  const path = `/listings/${id}`;
  const status = async () => (await owner.get(path)).status;
  return { owner, id, photos, path, status };
}

const report = (people, path, reason = 'scam') =>
  Promise.all(people.map(who => who.post(`${path}/report`, { reason })));
const decide = (action, targetType, targetId) =>
  moderator.post('/moderation/decisions', { action, targetType, targetId });
const caseOf = async (type, id, view) =>
  (await moderator.getAll('/moderation/cases', { view })).find(
    item => item.targetType === type && item.targetId === id,
  );
const logOf = async id =>
  (await moderator.getAll('/moderation/log'))
    .filter(entry => entry.targetType !== 'message' && entry.targetId === id)
    .map(entry => [entry.action, entry.moderator?.email ?? null]);
const isInFeed = async id =>
  (await server.visitor.getAll('/listings')).some(item => item.id === id);
const statusOf = async (who, ...request) => (await who.call(...request)).status;

test('three people hide a listing, and one person reporting often does not', async () => {
  const { owner, id, path, status } = await posted();
  await report([...Array(6).fill(riders[0]), riders[1]], path);
  assert.equal(await status(), 'active');
  assert.equal((await caseOf('listing', id)).reports.length, 2);
  assert.ok(await isInFeed(id));

  await report([riders[2]], path, 'sold');
  assert.equal(await status(), 'hidden');
  assert.ok(!(await isInFeed(id)));
  assert.deepEqual(await owner.get(`${path}/hiding`), {
    reasons: ['scam', 'sold'],
    reviewed: false,
  });
  assert.equal(await statusOf(riders[0], 'GET', `${path}/hiding`), 404);
  assert.equal(await statusOf(owner, 'PATCH', path, { status: 'active' }), 409);
  // A retry of the third report still succeeds.
  await report([riders[2]], path);
});

test('parallel reports hide a listing once', async () => {
  const { id, path, status } = await posted();
  await Promise.allSettled(riders.map(rider => report([rider], path)));
  assert.equal(await status(), 'hidden');
  assert.deepEqual(await logOf(id), [['hide', null]]);
});

test('a reporter who signs up again is not counted again', async () => {
  const { path, status } = await posted();
  for (let round = 0; round < 3; round++) {
    const rider = await server.signUp({ email: 'again@test.example' });
    await report([rider], path);
    await rider.delete('/me');
  }
  assert.equal(await status(), 'active');
});

test('own things, unseen things and unknown reasons are refused', async () => {
  const { owner, path } = await posted();
  const send = (who, target, reason = 'other') =>
    statusOf(who, 'POST', `${target}/report`, { reason });
  assert.equal(await send(owner, path), 403);
  assert.equal(await send(owner, `/users/${owner.id}`), 403);
  assert.equal(await send(server.visitor, path), 401);
  assert.equal(await send(riders[0], path, 'ugly'), 400);
  assert.equal(await send(riders[0], '/messages/none'), 404);
  await owner.patch(path, { status: 'paused' });
  assert.equal(await send(riders[0], path), 404);
});

test('restoring brings back the earlier state, and dismissed reports stay uncounted', async () => {
  for (const action of ['restore', 'dismiss']) {
    const { owner, id, path, status } = await posted();
    await owner.patch(path, { status: 'sold' });
    await report(riders.slice(0, 3), path);
    await decide(action, 'listing', id);
    assert.equal(await status(), 'sold');
    assert.equal(await caseOf('listing', id), undefined);
    await report(riders, path);
    assert.equal(await status(), 'sold');
  }
});

test('a listing that a moderator hid stays hidden until it is restored', async () => {
  const { owner, id, path, status } = await posted();
  await report([riders[0]], path, 'offensive');
  await decide('hide', 'listing', id);
  await decide('dismiss', 'listing', id);
  assert.deepEqual(await owner.get(`${path}/hiding`), {
    reasons: ['offensive'],
    reviewed: true,
  });
  assert.ok(await caseOf('listing', id, 'hidden'));
  await decide('restore', 'listing', id);
  assert.equal(await status(), 'active');
  assert.ok(await isInFeed(id));
  assert.deepEqual(await logOf(id), [
    ['restore', DEMO_MODERATOR],
    ['hide', DEMO_MODERATOR],
  ]);
});

test('hiding a sold listing does not open it for edits', async () => {
  const { owner, id, path, status } = await posted();
  await owner.patch(path, { status: 'sold' });
  await decide('hide', 'listing', id);
  assert.equal(await statusOf(owner, 'PATCH', path, { price: 100 }), 409);
  await decide('restore', 'listing', id);
  assert.equal(await status(), 'sold');
  assert.equal((await owner.get(path)).price, 60000);
});

test('a suspended user’s case shows the report that led there', async () => {
  const { owner, id, path } = await posted({ title: 'Kite, pay upfront' });
  await report([riders[0]], path);
  await decide('suspend', 'listing', id);
  const { reports } = await caseOf('user', owner.id, 'suspended');
  assert.deepEqual(
    reports.map(({ copy }) => copy.title),
    ['Kite, pay upfront'],
  );
});

test('a report keeps the text and photos that the owner then replaces', async () => {
  const { owner, id, path, photos } = await posted({ title: 'Pay up front' });
  await report([riders[0]], path);
  const other = await owner.upload();
  await owner.patch(path, { title: 'A harmless kite', photos: [other] });
  server.clock.advance(8 * DAY);
  await server.runJobs();
  const [{ copy }] = (await caseOf('listing', id)).reports;
  assert.equal(copy.title, 'Pay up front');
  assert.deepEqual(copy.photoUrls, [photos[0].url]);
  assert.equal(await statusOf(server.visitor, 'GET', photos[0].url), 200);
});

test('a case shows what the owner made of a hidden listing', async () => {
  const { owner, id, path } = await posted();
  const edited = async () => (await caseOf('listing', id)).listing.edited;
  await report(riders.slice(0, 3), path);
  assert.equal(await edited(), null);

  const photo = await owner.upload();
  await owner.patch(path, { description: 'Pay first', photos: [photo] });
  const { text, photoUrls } = await edited();
  assert.deepEqual([text, photoUrls], ['Pay first', [photo.url]]);

  await owner.delete(path);
  assert.equal(await edited(), null);
});

test('a dismissed report lets go of its photos', async () => {
  const { owner, id, path, photos } = await posted();
  await report([riders[0]], path);
  await decide('dismiss', 'listing', id);
  await owner.patch(path, { photos: [await owner.upload()] });
  server.clock.advance(8 * DAY);
  await server.runJobs();
  assert.equal(await statusOf(server.visitor, 'GET', photos[0].url), 404);

  await report([riders[1]], path);
  const { reports } = await caseOf('listing', id);
  assert.deepEqual(
    reports.map(({ copy }) => copy.photoUrls.length),
    [1, 0],
  );
});

test('only the recipient reports a message, which opens its photo to moderators', async () => {
  const { owner, id } = await posted();
  const [sender, stranger] = riders;
  const thread = await sender.post('/conversations', { listingId: id });
  const { key: photoKey } = await sender.upload();
  const message = await say(server, sender, thread.id, { photoKey });
  const path = `/messages/${message.id}`;
  await assert.rejects(report([stranger], path), /404/);
  await assert.rejects(report([sender], path), /403/);
  assert.equal(await statusOf(moderator, 'GET', message.photoUrl), 404);

  await report([owner], path, 'offensive');
  const { author, reports } = await caseOf('message', message.id);
  assert.equal(author.id, sender.id);
  assert.deepEqual(reports[0].copy.photoUrls, [message.photoUrl]);
  assert.equal(await statusOf(moderator, 'GET', message.photoUrl), 200);
  await assert.rejects(decide('hide', 'message', message.id), /400/);
  await decide('dismiss', 'message', message.id);
  assert.equal(await statusOf(moderator, 'GET', message.photoUrl), 404);
  assert.equal(await statusOf(owner, 'GET', message.photoUrl), 200);
});

test('a suspended user is signed out and their gear vanishes until they are reinstated', async () => {
  const { owner, id, path } = await posted();
  const socket = await connectSocket(server, owner);
  await report([riders[0]], `/users/${owner.id}`);
  await decide('suspend', 'user', owner.id);
  await socket.closed;
  assert.equal(await statusOf(owner, 'GET', '/me'), 401);
  await assert.rejects(server.signUp({ email: owner.email }), /suspended/);
  assert.equal(await statusOf(server.visitor, 'GET', path), 404);
  assert.ok(!(await isInFeed(id)));
  assert.equal(await caseOf('user', owner.id), undefined);
  assert.ok(await caseOf('user', owner.id, 'suspended'));

  await decide('reinstate', 'user', owner.id);
  assert.ok(await isInFeed(id));
  assert.equal((await server.signUp({ email: owner.email })).id, owner.id);
  await assert.rejects(decide('suspend', 'user', moderator.id), /403/);
});

test('the queue pages through every case, oldest first', async () => {
  const ids = [];
  for (let count = 0; count < 25; count++) {
    ids.push((await server.signUp()).id);
    await report([riders[0]], `/users/${ids.at(-1)}`);
  }
  const queue = await moderator.getAll('/moderation/cases');
  assert.deepEqual(
    queue.slice(-25).map(item => item.targetId),
    ids,
  );
});

test('nobody else gets in', async () => {
  for (const request of [
    ['GET', '/moderation/cases'],
    ['GET', '/moderation/log'],
    ['GET', '/moderation/usage'],
    ['POST', '/moderation/decisions', {}],
  ]) {
    assert.equal(await statusOf(server.visitor, ...request), 401);
    assert.equal(await statusOf(riders[0], ...request), 403);
  }
});
