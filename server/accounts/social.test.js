import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, before, test } from 'node:test';
import { generateKeyPair } from 'jose';
import { startServer } from '../testing/harness.js';
import { socialToken, trustTestTokens } from '../testing/socialTokens.js';

const NONCE = 'drawn-on-the-phone';
const GOOD_CLAIMS = {
  google: { iss: 'https://accounts.google.com', aud: 'web', nonce: NONCE },
  apple: {
    iss: 'https://appleid.apple.com',
    aud: 'app.kitegear',
    nonce: createHash('sha256').update(NONCE).digest('hex'),
  },
};

const otherKeys = await generateKeyPair('RS256');

let server;
before(async () => {
  server = await startServer({
    GOOGLE_WEB_CLIENT_ID: 'web',
    GOOGLE_IOS_CLIENT_ID: 'ios',
    APPLE_CLIENT_ID: 'app.kitegear',
  });
  trustTestTokens(server);
});
after(() => server.close());

async function signIn(provider, claims, { keys, ...body } = {}) {
  const token = await socialToken(
    { ...GOOD_CLAIMS[provider], ...claims },
    keys,
  );
  return server.visitor.call('POST', '/auth/social', {
    provider,
    token,
    nonce: NONCE,
    ...body,
  });
}

const FAULTS = {
  'another signature': [{}, { keys: otherKeys }],
  'another issuer': [{ iss: 'https://issuer.example' }],
  'another audience': [{ aud: 'another.app' }],
  'a past expiry': [{ exp: 1_000_000_000 }],
  'no expiry': [{ exp: undefined }],
  'no subject': [{ sub: undefined }],
  'another nonce': [{}, { nonce: 'another' }],
  'its nonce left out of the request': [{}, { nonce: undefined }],
  'no nonce claim': [{ nonce: undefined }],
  'no token format': [{}, { token: 'hello' }],
};

for (const provider of ['google', 'apple']) {
  test(`${provider}: one subject is one account, even in parallel`, async () => {
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => signIn(provider, { sub: 'same' })),
    );
    assert.equal(new Set(answers.map(({ body }) => body.user.id)).size, 1);
    const me = await server.visitor.call('GET', '/me', undefined, {
      authorization: `Bearer ${answers[0].body.accessToken}`,
    });
    assert.equal(me.body.id, answers[0].body.user.id);
  });

  for (const [fault, request] of Object.entries(FAULTS)) {
    test(`${provider}: a token with ${fault} is refused`, async () => {
      const { status, body } = await signIn(provider, ...request);
      assert.deepEqual([status, Object.keys(body.fields)], [400, ['token']]);
    });
  }
}

test('Apple’s hashed nonce is no stand-in for the raw one', async () => {
  const { nonce } = GOOD_CLAIMS.apple;
  assert.equal((await signIn('apple', {}, { nonce })).status, 400);
});

test('Google’s tokens pass as its Android and iOS libraries hand them over', async () => {
  for (const claims of [{ nonce: undefined }, { azp: 'ios' }]) {
    const { status } = await signIn('google', claims, { nonce: undefined });
    assert.equal(status, 200);
  }
});

test('a token signs in once: in parallel, respelled, and up to its expiry', async () => {
  for (const [provider, claims, nonce] of [
    ['google', { azp: 'ios' }],
    ['google', { nonce: undefined }],
    ['apple', {}, NONCE],
  ]) {
    const token = await socialToken({
      ...GOOD_CLAIMS[provider],
      ...claims,
      exp: Math.floor(server.clock.now() / 1000) + 120,
    });
    const send = async (text = token) =>
      (await signIn(provider, {}, { token: text, nonce })).status;
    const statuses = await Promise.all([send(), send(), send()]);
    assert.deepEqual(statuses.sort(), [200, 400, 400]);
    assert.equal(await send(`${token}==`), 400);
    server.clock.advance(100_000);
    await server.runJobs();
    assert.equal(await send(), 400);
  }
});

test('only an address that the provider vouches for joins an account or is stored', async () => {
  for (const [provider, email, claims, joins] of [
    ['google', 'a@gmail.com', { email_verified: true }, true],
    [
      'google',
      'b@kite.example',
      { email_verified: true, hd: 'kite.example' },
      true,
    ],
    ['google', 'c@kite.example', { email_verified: true }, false],
    ['google', 'd@gmail.com', { email_verified: false }, false],
    ['apple', 'e@kite.example', { email_verified: 'true' }, true],
    ['apple', 'f@kite.example', { email_verified: 'false' }, false],
  ]) {
    const owner = await server.signUp({ email });
    const { body } = await signIn(provider, {
      ...claims,
      email: email.toUpperCase(),
    });
    assert.equal(body.user.id === owner.id, joins, email);
    assert.equal(body.user.email, joins ? email : null);
  }
});

test('keys that cannot be fetched are an outage', async () => {
  server.ctx.socialKeys.apple = () => Promise.reject(new Error('no network'));
  assert.equal((await signIn('apple')).status, 503);
});

test('a provider with no client id is refused', async () => {
  await server.restart({ APPLE_CLIENT_ID: '' });
  const { body } = await signIn('apple');
  assert.deepEqual(Object.keys(body.fields), ['provider']);
});
