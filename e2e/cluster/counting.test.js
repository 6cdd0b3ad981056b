import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { DAY, HOUR, LISTING_LIFETIME } from '../../rules/limits.js';
import { UNREAD_MAIL_DELAY } from '../../server/chat/unreadMail.js';
import { on } from '../../server/testing/client.js';
import { connectSocket, say } from '../../server/testing/socket.js';
import { startCluster } from './cluster.js';

const { servers, minio, mailbox, rowsOf, signUp, passTime, close } =
  await startCluster({ MAX_POSTS_PER_DAY: 5, MAX_ACTIVE_LISTINGS: 7 });
after(close);

// A finished job leaves no row, so the database notes each time that one is taken up.
await rowsOf(`
  create table job_runs (kind text, payload text);
  create function note_run() returns trigger language plpgsql as
    'begin insert into job_runs values (new.kind, new.payload); return new; end';
  create trigger note_run after update on jobs for each row
    when (new.attempts > old.attempts) execute function note_run()`);
async function countRuns(kind, payload) {
  const runs = await rowsOf(
    'select 1 from job_runs where kind = $1 and payload::jsonb @> $2',
    [kind, payload],
  );
  return runs.length;
}

/** Calls `send` that many times at once, on each server in turn. */
const atOnce = (count, send) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      send(servers[index % 2], index),
    ),
  );

function tally(values) {
  const counts = {};
  values.forEach(value => (counts[value] = (counts[value] ?? 0) + 1));
  return counts;
}

const postAtOnce = async (count, rider, path, body) =>
  tally(
    (
      await atOnce(count, server => on(server, rider).call('POST', path, body))
    ).map(answer => (answer.status < 400 ? 'taken' : answer.body.code)),
  );

const WANTED = {
  type: 'wanted',
  category: 'kite',
  title: 'Any nine metre kite',
  currency: 'EUR',
  location: { name: 'Sylt', lat: 54.9, lng: 8.3 },
};

test('servers that start together on an empty database migrate it once', async () => {
  const files = readdirSync(
    new URL('../../server/db/migrations', import.meta.url),
  );
  const applied = await rowsOf(
    'select name from kysely_migration order by name',
  );
  assert.deepEqual(
    applied.map(({ name }) => `${name}.js`),
    files.sort(),
  );
  for (const server of servers) {
    assert.doesNotMatch(server.output(), /"level":(40|50)/);
  }
});

test('posting limits hold across servers', async () => {
  const ana = await signUp();
  assert.deepEqual(await postAtOnce(16, ana, '/listings', WANTED), {
    taken: 5,
    limit: 11,
  });
  await passTime(DAY);
  await ana.get('/me');
  assert.deepEqual(await postAtOnce(16, ana, '/listings', WANTED), {
    taken: 2,
    limit: 14,
  });
  assert.equal((await ana.getAll('/me/listings')).length, 7);
});

test('a post or message repeated to both servers is stored once', async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const clientId = 'the same';
  assert.deepEqual(
    await postAtOnce(8, ana, '/listings', { ...WANTED, clientId }),
    { taken: 8 },
  );
  assert.equal((await ana.getAll('/me/listings')).length, 1);

  const opened = await atOnce(8, server =>
    on(server, ana).post('/conversations', { userId: ben.id }),
  );
  assert.equal(new Set(opened.map(each => each.id)).size, 1);
  const sent = await atOnce(8, server =>
    say(server, ana, opened[0].id, { clientId, text: 'Hello' }),
  );
  assert.deepEqual(tally(sent.map(message => message.seq)), { 1: 8 });
});

test('the wait for a code, its five tries and its one use hold across servers', async () => {
  const [guessed, raced] = ['guessed@test.example', 'raced@test.example'];
  for (const email of [guessed, raced]) {
    assert.deepEqual(await postAtOnce(6, {}, '/auth/code/request', { email }), {
      taken: 1,
      limit: 5,
    });
    assert.equal(mailbox.to(email).length, 1);
  }
  const verify = (count, email, code = mailbox.codeFor(email)) =>
    postAtOnce(count, {}, '/auth/code/verify', { email, code });
  assert.deepEqual(await verify(20, guessed, '000000'), {
    validation: 5,
    limit: 15,
  });
  assert.deepEqual(await verify(2, guessed), { limit: 2 });
  assert.deepEqual(await verify(4, raced), { taken: 1, validation: 3 });
});

test('the rate of messages holds across servers', async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const { id } = await ana.post('/conversations', { userId: ben.id });
  const sockets = await atOnce(2, server => connectSocket(server, ana));
  const answers = await atOnce(80, (server, index) =>
    sockets[index % 2].send({ conversationId: id, text: `Bid ${index}` }),
  );
  assert.deepEqual(tally(answers.map(answer => answer.code ?? 'taken')), {
    taken: 60,
    limit: 20,
  });
});

test('each unread conversation brings one e-mail', async () => {
  const ana = await signUp();
  const readers = await atOnce(6, signUp);
  for (const reader of readers) {
    const { id } = await ana.post('/conversations', { userId: reader.id });
    await say(servers[0], ana, id, 'Wind at three');
  }
  await passTime(UNREAD_MAIL_DELAY);
  for (const { email } of readers) {
    const [, ...afterTheCode] = mailbox.to(email);
    assert.equal(afterTheCode.length, 1);
  }
});

test('an unattached upload is cleaned up once, and an attached one stays', async () => {
  const ana = await signUp();
  const loose = await ana.upload();
  const { photos } = await ana.publish();
  await passTime(7 * DAY + HOUR);
  assert.equal(await countRuns('deletePhotoFiles', { key: loose.key }), 1);
  const keys = (await minio.fileNames()).map(name => name.split('.')[0]);
  assert.deepEqual(tally(keys), { [photos[0].key]: 2 });
});

test('a listing expires once, and its owner is told once', async () => {
  const ana = await signUp();
  const { id, title } = await ana.publish({ title: 'Kite that nobody buys' });
  await passTime(LISTING_LIFETIME);
  await passTime(HOUR);
  await passTime(DAY + HOUR);
  assert.equal((await ana.get(`/listings/${id}`)).status, 'expired');
  assert.equal(await countRuns('tellExpired', { listingIds: [Number(id)] }), 1);
  const mails = mailbox.to(ana.email).filter(mail => mail.text.includes(title));
  assert.equal(mails.length, 1);
});
