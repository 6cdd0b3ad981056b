import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import WebSocket from 'ws';
import { HOUR, MINUTE } from '../../rules/limits.js';
import { inTransaction } from '../db/transaction.js';
import { sendToUsers } from '../live/hub.js';
import { needsPostgres, startServer } from '../testing/harness.js';
import { connectSocket, socketUrl } from '../testing/socket.js';
import { HEARTBEAT_INTERVAL, MAX_SOCKETS_PER_USER } from './switchboard.js';

let server;
let ana;
let ben;
let conversationId;
let anas;
let bens;

before(async () => {
  server = await startServer();
});
after(() => server.close());
beforeEach(async () => {
  [ana, ben] = await Promise.all([server.signUp(), server.signUp()]);
  conversationId = (await ben.post('/conversations', { userId: ana.id })).id;
  anas = await connectSocket(server, ana);
  bens = await connectSocket(server, ben);
});

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const write = (socket, text, more) =>
  socket.send({ conversationId, text, ...more });

function withRateLimits(t) {
  server.ctx.config.limitsRates = true;
  t.after(() => {
    server.ctx.config.limitsRates = false;
  });
}

async function roundTrip(socket) {
  socket.emit('ping');
  await socket.next('pong');
}

test('the handshake takes the token as a header or subprotocol, never in the URL', async () => {
  const url = socketUrl(server);
  const browser = new WebSocket(url, ['bearer', ana.accessToken]);
  await once(browser, 'open');
  assert.equal(browser.protocol, 'bearer');
  for (const settings of [
    [url],
    [`${url}?token=${ana.accessToken}`],
    [url, ['bearer', 'wrong']],
    [url, { headers: { authorization: 'Bearer wrong' } }],
  ]) {
    await assert.rejects(once(new WebSocket(...settings), 'open'), /401/);
  }
});

test('every device of both people hears of a message and of its reading', async () => {
  const [anasTablet, bensTablet] = await Promise.all(
    [ana, ben].map(user => connectSocket(server, user)),
  );
  const { message } = await write(bens, '🪁'.repeat(1000));
  for (const socket of [anas, anasTablet, bensTablet]) {
    assert.deepEqual(await socket.next('message:new'), message);
  }
  await ana.post(`/conversations/${conversationId}/read`, { seq: 1 });
  for (const unread of [1, 0]) {
    const expected = { conversationId, unread, total: unread };
    assert.deepEqual(await anas.next('unread:update'), expected);
    assert.deepEqual(await anasTablet.next('unread:update'), expected);
  }
});

test(
  'a message and a sign-out reach sockets on another server of the same database',
  needsPostgres,
  async t => {
    const second = await startServer({ ...server.env, PORT: '0' });
    t.after(second.close);
    const far = await connectSocket(second, ana);
    const { message } = await write(bens, '語'.repeat(2000));
    assert.deepEqual(await far.next('message:new'), message);
    await ana.post('/auth/sign-out');
    assert.equal(await far.closed, 4401);
  },
);

test('a burst from both sides keeps each order and leaves no hole in seq', async () => {
  const bursts = await Promise.all(
    [anas, bens].map(socket => times(150, n => write(socket, `${n}`))),
  );
  const seqs = bursts.map(acks => acks.map(({ message }) => message.seq));
  const ascending = list => list.toSorted((a, b) => a - b);
  seqs.forEach(own => assert.deepEqual(own, ascending(own)));
  assert.deepEqual(ascending(seqs.flat()), await times(300, n => n + 1));
  assert.deepEqual(await ana.get('/conversations/unread'), { total: 150 });
});

test('the unread total counts up exactly while many write at once', async () => {
  const writers = await times(6, async () => {
    const user = await server.signUp();
    const { id } = await user.post('/conversations', { userId: ana.id });
    return { id, socket: await connectSocket(server, user) };
  });
  await Promise.all(
    writers.map(({ id, socket }) =>
      write(socket, 'Hi', { conversationId: id }),
    ),
  );
  for (let total = 1; total <= writers.length; total += 1) {
    assert.equal((await anas.next('unread:update')).total, total);
  }
});

test('a clientId is stored once per sender, even from several sockets at once', async () => {
  const sockets = await times(5, () => connectSocket(server, ben));
  const clientId = 'once';
  const acks = await Promise.all(
    sockets.map((socket, n) => write(socket, `${n}`, { clientId })),
  );
  acks.forEach(ack => assert.deepEqual(ack, acks[0]));
  assert.equal((await write(anas, 'Mine', { clientId })).message.seq, 2);
});

test('a block stops open sockets at once, but a repeat still gets its ack', async () => {
  const first = await write(bens, 'Hi', { clientId: 'first' });
  await ana.put(`/blocks/${ben.id}`);
  assert.equal((await write(bens, 'Hello?')).code, 'blocked');
  assert.equal((await write(anas, 'Bye')).code, 'blocked');
  assert.deepEqual(await write(bens, 'Hi', { clientId: 'first' }), first);
});

test('malformed frames are refused, and the socket carries on', async () => {
  const send = data => JSON.stringify({ event: 'message:send', data });
  const valid = { conversationId, clientId: 'bad', text: 'Hi' };
  for (const frame of [
    '',
    '{',
    'null',
    '7',
    '['.repeat(30_000) + ']'.repeat(30_000),
    Buffer.from([0xff, 0x00]),
    '{"event":"toString"}',
    send(),
    send([]),
    send({ ...valid, clientId: { a: 1 } }),
    send({ ...valid, conversationId: 1 }),
    send({ ...valid, text: ' \n ' }),
    send({ ...valid, text: 'a\0b' }),
    send({ ...valid, text: 'a'.repeat(2001) }),
  ]) {
    bens.socket.send(frame);
    assert.equal((await bens.next('message:error')).code, 'validation');
  }
  assert.equal((await write(bens, 'a'.repeat(2000))).message.seq, 1);
});

test('an oversized frame ends that socket alone', async () => {
  bens.socket.send('a'.repeat(100_000));
  assert.equal(await bens.closed, 1009);
  assert.equal((await write(anas, 'Still here')).message.seq, 1);
});

test('a flood of messages is refused until retryAt, except for repeats', async t => {
  withRateLimits(t);
  const answers = await times(61, n => write(bens, 'Hi', { clientId: `${n}` }));
  const refusal = answers.pop();
  assert.ok(answers.every(({ message }) => message.seq));
  assert.equal(refusal.code, 'limit');
  assert.ok(Date.parse(refusal.retryAt) <= server.clock.now() + MINUTE);
  assert.deepEqual(await write(bens, 'Hi', { clientId: '0' }), answers[0]);
  server.clock.advance(MINUTE);
  assert.equal((await write(bens, 'Hi')).message.seq, 61);
});

test('a flood of any frames is refused and ends the socket', async t => {
  withRateLimits(t);
  await times(700, () => bens.emit('ping'));
  assert.equal((await bens.next('message:error')).code, 'limit');
  assert.equal(await bens.closed, 1008);
});

test('a flood of new conversations is refused, while existing ones open', async t => {
  const people = await times(31, () => server.signUp());
  withRateLimits(t);
  const start = ({ id }) => ben.call('POST', '/conversations', { userId: id });
  const answers = await Promise.all(people.map(start));
  assert.deepEqual(
    answers.filter(({ status }) => status !== 201).map(({ body }) => body.code),
    ['limit'],
  );
  assert.equal((await start(ana)).status, 200);
});

test('a socket outlives its access token, but not its sign-in', async () => {
  server.clock.advance(2 * HOUR);
  const otherDevice = await connectSocket(
    server,
    await server.signUp({ email: ben.email }),
  );
  assert.ok((await write(bens, 'Hi')).message.seq);
  await ben.post('/auth/sign-out');
  assert.equal(await bens.closed, 4401);
  await roundTrip(otherDevice);
});

test('a frame checks its session even if the news of its end was missed', async () => {
  await roundTrip(bens);
  await server.ctx.db
    .deleteFrom('sessions')
    .where('user_id', '=', Number(ben.id))
    .execute();
  assert.equal((await write(bens, 'Hi')).code, 'unauthorized');
  assert.equal(await bens.closed, 4401);
});

test('one socket too many replaces the oldest', async () => {
  const newer = await times(MAX_SOCKETS_PER_USER, () =>
    connectSocket(server, ben),
  );
  assert.equal(await bens.closed, 4429);
  await Promise.all(newer.map(roundTrip));
});

test('other events reach their user as they are, and nobody else', async () => {
  await inTransaction(server.ctx, tx =>
    sendToUsers(tx, [Number(ana.id)], 'matches:new', { count: 2 }),
  );
  assert.deepEqual(await anas.next('matches:new'), { count: 2 });
  await roundTrip(bens);
  assert.deepEqual(bens.frames, [{ event: 'pong', data: {} }]);
});

test('sockets close after a gap in events and at shutdown, so that clients catch up', async () => {
  server.ctx.hub.emit('gap');
  assert.equal(await anas.closed, 1013);
  const again = await connectSocket(server, ana);
  await server.restart();
  assert.equal(await again.closed, 1001);
});

test('the heartbeat ends a silent socket and keeps one that answers', async t => {
  const intervals = t.mock.method(globalThis, 'setInterval');
  await server.restart();
  const [beat] = intervals.mock.calls
    .map(call => call.arguments)
    .find(([, ms]) => ms === HEARTBEAT_INTERVAL);
  const silent = await connectSocket(server, ben, { autoPong: false });
  const lively = await connectSocket(server, ana);
  beat();
  await once(lively.socket, 'ping');
  await roundTrip(lively);
  beat();
  assert.equal(await silent.closed, 1006);
  await roundTrip(lively);
});

test('a flood of protocol pings ends the socket', async t => {
  withRateLimits(t);
  for (let count = 0; count <= 600; count += 1) {
    bens.socket.ping();
  }
  assert.equal(await bens.closed, 1006);
});
