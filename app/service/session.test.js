import { createServer } from 'node:http';
import { once } from 'node:events';
import { loadAfresh, startServer } from '../testing';

const DAY = 24 * 60 * 60_000;

let server;
let gateway;
let refreshes;
// What the way to the server does with the next refresh.
let fault;

async function forward(request, response) {
  const isRefresh = request.url === '/auth/refresh';
  const mishap = isRefresh && fault;
  if (isRefresh) {
    refreshes += 1;
    fault = null;
  }
  if (mishap === 'network error') {
    return response.destroy();
  }
  if (mishap === 'outage') {
    return response.writeHead(502).end('Bad gateway');
  }
  const body = (await request.toArray()).join('');
  const reply = await fetch(server.url + request.url, {
    method: request.method,
    headers: request.headers,
    body: body || undefined,
  });
  return mishap === 'lost reply'
    ? response.destroy()
    : response.writeHead(reply.status).end(await reply.text());
}

beforeAll(async () => {
  server = await startServer();
  gateway = createServer(forward).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  process.env.KITEGEAR_SERVER_URL = `http://127.0.0.1:${gateway.address().port}`;
});
afterAll(async () => {
  gateway.close().closeAllConnections();
  await server.close();
});

const loadServices = () =>
  loadAfresh(() => ({
    ...require('./api'),
    ...require('./session'),
    ...require('./startUp'),
    ...require('./queryClient'),
    ...require('../context/session'),
    ...require('../device/keychain'),
  }));

async function withExpiredToken() {
  const user = await server.signUp();
  const app = loadServices();
  await app.startSession(user);
  await server.clock.advance(DAY);
  refreshes = 0;
  return { user, ...app };
}

test('three requests refused together share one refresh', async () => {
  const { api, user } = await withExpiredToken();
  const replies = await Promise.all([1, 2, 3].map(() => api.get('/me')));
  expect(replies.map(me => me.id)).toEqual([user.id, user.id, user.id]);
  expect(refreshes).toBe(1);
});

test.each(['lost reply', 'network error', 'outage'])(
  'a refresh that meets a fault signs nobody out: %s',
  async mishap => {
    const { api, user, currentUserId } = await withExpiredToken();
    fault = mishap;
    await expect(api.get('/me')).rejects.toMatchObject({ isRetryable: true });
    expect(currentUserId()).toBe(user.id);
    expect(await api.get('/me')).toMatchObject({ id: user.id });
  },
);

test('a refused refresh signs out, also after a restart', async () => {
  const { api, user, currentUserId } = await withExpiredToken();
  await user.post('/auth/sign-out', {});
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(currentUserId()).toBeNull();

  const restarted = loadServices();
  await restarted.restoreDevice();
  expect(restarted.accessToken()).toBeNull();
});

test("one account's request is never repeated as the next account", async () => {
  const { api, startSession } = await withExpiredToken();
  const next = await server.signUp({ displayName: 'Next' });
  const change = api.patch('/me', { displayName: 'Changed' });
  startSession(next);
  await expect(change).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await next.get('/me')).toMatchObject({ displayName: 'Next' });
});

test.each([
  ['of a newer release', text => text.replace('"version":1', '"version":2')],
  ['that is damaged', text => text.slice(0, -9)],
])('a stored sign-in %s counts as none', async (_, alter) => {
  const { startSession, readSecret, writeSecret } = loadServices();
  await startSession(await server.signUp());
  await writeSecret(alter(await readSecret()));

  const restarted = loadServices();
  await restarted.restoreDevice();
  expect(restarted.currentUserId()).toBeNull();
  expect(restarted.accessToken()).toBeNull();
});

test("one account's renewed token is never given to the next account", async () => {
  const { freshAccessToken, startSession, accessToken } =
    await withExpiredToken();
  const next = await server.signUp();
  const lastAccounts = freshAccessToken();
  await startSession(next);
  const renewed = await freshAccessToken();
  expect(renewed).toBe(accessToken());
  await lastAccounts;
});
