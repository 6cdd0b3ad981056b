import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { photoFolderIn } from '../media/diskStore.js';
import { startServer } from '../testing/harness.js';
import { say } from '../testing/socket.js';

const EMAIL = 'leaving@test.example';
const HOME = { name: 'Hidden Cove', lat: 36.031234, lng: -5.612345 };
const INSTALL_ID = 'ab'.repeat(16);

let server;
let leaver;
let friend;
let thread;
let friendsKite;
let personal;

async function everythingStored() {
  const { db } = server.ctx;
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  return JSON.stringify(rows).toLowerCase();
}

const photoFiles = async () =>
  (
    await readdir(photoFolderIn(server.env.DATA_DIR), { recursive: true })
  ).filter(name => name.endsWith('.jpg'));

before(async () => {
  server = await startServer();
  friend = await server.signUp();
  friendsKite = await friend.publish();
  leaver = await server.signUp({
    email: EMAIL,
    displayName: 'Zebedee',
    kind: 'school',
    bio: 'Teaching since forever',
    phone: '+34 611 222 333',
    website: 'zebedee.example',
    homeSpot: HOME,
  });
  await leaver.patch('/me', { avatarKey: (await leaver.upload()).key });
  const fields = { location: HOME, description: 'Ring +34 611 222 333' };
  const discussed = await leaver.publish({
    ...fields,
    title: 'Discussed kite',
  });
  const quiet = await leaver.publish({ ...fields, title: 'Unnoticed kite' });

  thread = await friend.post('/conversations', { listingId: discussed.id });
  await say(server, friend, thread.id, 'Still available?');
  await say(server, leaver, thread.id, 'Yes it is');
  await say(server, leaver, thread.id, {
    photoKey: (await leaver.upload()).key,
  });
  await leaver.patch(`/listings/${discussed.id}`, {
    status: 'sold',
    buyerId: friend.id,
  });
  await leaver.post(`/listings/${discussed.id}/ratings`, {
    stars: 5,
    note: 'Regards from Zebedee',
  });
  await friend.post(`/listings/${quiet.id}/report`, { reason: 'scam' });
  await leaver.post(`/users/${friend.id}/report`, {
    reason: 'other',
    note: `Write to ${EMAIL}`,
  });
  await leaver.put(`/saves/${friendsKite.id}`);
  await leaver.put(`/follows/${friend.id}`);
  await friend.put(`/follows/${leaver.id}`);
  const event = { installId: INSTALL_ID, name: 'link_shared' };
  await server.visitor.post('/usage', event);
  await leaver.post('/usage', event);
  await server.ctx.db
    .insertInto('identities')
    .values({ provider: 'apple', subject: 'sub-1', user_id: Number(leaver.id) })
    .execute();
  await server.ctx.db
    .insertInto('sign_in_codes')
    .values({ email: EMAIL, code_hash: '', tries: 0, expires_at: 2 ** 50 })
    .execute();

  personal = [
    EMAIL,
    'zebedee',
    'teaching since',
    '611 222 333',
    'hidden cove',
    'unnoticed',
    'sub-1',
    INSTALL_ID,
    HOME.lat,
    HOME.lng,
    quiet.location.publicLat,
    discussed.location.publicLng,
  ].map(String);
  const stored = await everythingStored();
  assert.deepEqual(
    personal.filter(value => !stored.includes(value)),
    [],
  );
  assert.equal((await photoFiles()).length, 8);

  await leaver.delete('/me');
  await server.runJobs();
});
after(() => server.close());

test('no table holds the address, number, coordinates or own words', async () => {
  const stored = await everythingStored();
  assert.deepEqual(
    personal.filter(value => stored.includes(value)),
    [],
  );
});

test('only other people’s photo files are left', async () => {
  const files = await photoFiles();
  assert.equal(files.length, 2);
  assert.ok(files.every(name => name.includes(friendsKite.photos[0].key)));
});

test('sign-ins, listings, saves and follows are gone', async () => {
  assert.equal((await leaver.call('GET', '/me')).status, 401);
  const feed = await server.visitor.getAll('/listings');
  assert.deepEqual(
    feed.map(({ id, saveCount }) => [id, saveCount]),
    [[friendsKite.id, 0]],
  );
  assert.deepEqual(await friend.getAll('/me/follows'), []);
  assert.equal((await friend.get(`/users/${friend.id}`)).followerCount, 0);
});

test('the other party keeps the thread and its header, from "Deleted user"', async () => {
  const inbox = JSON.stringify(await friend.getAll('/conversations'));
  assert.match(inbox, /"Deleted user"/);
  assert.match(inbox, /"Discussed kite"/);
  const messages = await friend.getAll(`/conversations/${thread.id}/messages`);
  assert.deepEqual(
    messages.map(({ text, photoUrl }) => [text, photoUrl]),
    [
      ['', null],
      ['Yes it is', null],
      ['Still available?', null],
    ],
  );
});

test('the same address signs up afresh', async () => {
  const again = await server.signUp({ email: EMAIL });
  assert.notEqual(again.id, leaver.id);
  assert.deepEqual(await again.getAll('/conversations'), []);
});
