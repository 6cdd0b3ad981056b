import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { HOUR, MINUTE } from '../../rules/limits.js';
import { createClient } from '../testing/client.js';
import { startServer } from '../testing/harness.js';
import { openMailbox, productionSettings } from '../testing/mailbox.js';

describe('mailed codes in production', () => {
  let server, mailbox;
  const request = (email, headers) =>
    server.visitor.call('POST', '/auth/code/request', { email }, headers);
  const verify = (email, code) =>
    server.visitor.call('POST', '/auth/code/verify', { email, code });
  const codeFor = async email => {
    assert.equal((await request(email)).status, 200);
    return mailbox.codeFor(email);
  };
  const otherThan = code => (code === '111111' ? '222222' : '111111');

  before(async () => {
    mailbox = await openMailbox();
    server = await startServer(productionSettings(mailbox), {
      mode: 'production',
    });
  });
  after(() => Promise.all([server.close(), mailbox.close()]));

  test('a code signs in once, however the address and code are typed', async () => {
    await request('  Typed@Test.Example ');
    const code = mailbox.codeFor('typed@test.example');
    const first = await verify(
      'TYPED@test.example',
      ` ${code.slice(0, 3)} ${code.slice(3)}`,
    );
    assert.equal(first.body.user.email, 'typed@test.example');
    assert.equal(first.body.user.displayName, null);
    assert.equal(
      (await verify('typed@test.example', code)).body.code,
      'validation',
    );
  });

  test('parallel uses of one code give one sign-in', async () => {
    const code = await codeFor('race@test.example');
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => verify('race@test.example', code)),
    );
    assert.equal(answers.filter(answer => answer.status === 200).length, 1);
  });

  test('the code is not stored, and 000000 is refused', async () => {
    const code = await codeFor('hash@test.example');
    const rows = await server.ctx.db
      .selectFrom('sign_in_codes')
      .select('code_hash')
      .execute();
    assert.ok(rows.length > 0 && !JSON.stringify(rows).includes(code));
    assert.ok((await verify('hash@test.example', '000000')).body.fields.code);
    assert.ok((await verify('nobody@test.example', '000000')).body.fields.code);
  });

  test('a code lasts ten minutes', async () => {
    const code = await codeFor('late@test.example');
    server.clock.advance(10 * MINUTE);
    assert.match(
      (await verify('late@test.example', code)).body.fields.code,
      /no longer valid/,
    );
  });

  test('five tries is all, also in parallel', async () => {
    const code = await codeFor('guess@test.example');
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () =>
        verify('guess@test.example', otherThan(code)),
      ),
    );
    assert.equal(
      guesses.filter(answer => answer.body.code === 'validation').length,
      5,
    );
    assert.equal((await verify('guess@test.example', code)).body.code, 'limit');
  });

  test('asking again waits, until signing in clears the wait', async () => {
    const code = await codeFor('again@test.example');
    const { body } = await request('again@test.example');
    assert.equal(body.code, 'limit');
    assert.ok(Date.parse(body.retryAt) > server.clock.now());
    await verify('again@test.example', code);
    assert.equal((await request('again@test.example')).status, 200);
  });

  test('an address gets five codes an hour', async () => {
    const statuses = [];
    for (let attempt = 0; attempt < 6; attempt++) {
      statuses.push((await request('eager@test.example')).status);
      server.clock.advance(MINUTE);
    }
    assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);
  });

  test('the mail and the refusals follow Accept-Language', async () => {
    const german = { 'accept-language': 'fr-CH, de-DE;q=0.9, en;q=0.5' };
    await request('de@test.example', german);
    assert.match(mailbox.to('de@test.example')[0].subject, /Anmeldecode/);
    assert.match(
      (await request('nope', german)).body.fields.email,
      /E-Mail-Adresse/,
    );
  });

  test('an address cannot carry a second recipient or a header', async () => {
    for (const email of [
      'a@test.example, b@test.example',
      'a@test.example\r\nBcc: b@test.example',
    ]) {
      assert.ok((await request(email)).body.fields.email);
    }
  });

  test('one IP gets 60 codes an hour, whatever X-Forwarded-For says', async () => {
    server.clock.advance(HOUR);
    const answers = await Promise.all(
      Array.from({ length: 62 }, (_, n) =>
        request(`many${n}@test.example`, {
          'x-forwarded-for': `198.51.100.${n}`,
        }),
      ),
    );
    assert.equal(answers.filter(answer => answer.status === 429).length, 2);
  });
});

describe('sessions', () => {
  let server;
  const refresh = refreshToken =>
    server.visitor.call('POST', '/auth/refresh', { refreshToken });
  const statusWith = async accessToken =>
    (await createClient(server, { accessToken }).call('GET', '/me')).status;

  before(async () => {
    server = await startServer();
  });
  after(() => server.close());

  test('parallel refreshes and a lost reply all get the same successor', async () => {
    const { refreshToken } = await server.signUp();
    const answers = await Promise.all(
      [1, 2, 3].map(() => refresh(refreshToken)),
    );
    answers.push(await refresh(refreshToken));
    const successors = new Set(answers.map(answer => answer.body.refreshToken));
    assert.equal(successors.size, 1);
    assert.ok(!successors.has(refreshToken));
    assert.equal(await statusWith(answers[0].body.accessToken), 200);
  });

  test('reuse after the successor was used ends the sign-in', async () => {
    const rider = await server.signUp();
    const second = (await refresh(rider.refreshToken)).body;
    const third = (await refresh(second.refreshToken)).body;
    assert.equal((await refresh(rider.refreshToken)).status, 401);
    assert.equal((await refresh(third.refreshToken)).status, 401);
    assert.equal(await statusWith(third.accessToken), 401);
  });

  test('a forged refresh token ends nothing', async () => {
    const rider = await server.signUp();
    assert.equal(
      (await refresh(rider.refreshToken.replace('.0.', '.7.'))).status,
      401,
    );
    assert.equal((await refresh('')).status, 401);
    assert.equal((await refresh(rider.refreshToken)).status, 200);
  });

  test('an access token expires, and dies with its sign-in', async () => {
    const rider = await server.signUp();
    const firstToken = rider.accessToken;
    server.clock.advance(HOUR + MINUTE);
    assert.equal(await statusWith(firstToken), 401);
    await rider.post('/auth/sign-out');
    assert.equal(await statusWith(rider.accessToken), 401);
  });

  test('sign-ins survive a restart', async () => {
    const rider = await server.signUp();
    await server.restart();
    assert.equal(await statusWith(rider.accessToken), 200);
  });

  test('a profile changes only in the fields sent', async () => {
    const homeSpot = { name: 'Valdevaqueros', lat: 36.067, lng: -5.684 };
    const school = await server.signUp({
      displayName: '  Test School ',
      kind: 'school',
      homeSpot,
    });
    const user = await school.patch('/me', {
      website: 'school.example/rent',
      notifications: { matches: false },
    });
    assert.equal(user.displayName, 'Test School');
    assert.deepEqual(user.homeSpot, homeSpot);
    assert.equal(user.businessAddressCity, 'Tarifa');
    assert.equal(user.website, 'https://school.example/rent');
    assert.deepEqual(user.notifications, {
      messages: true,
      matches: false,
      following: true,
      expired: true,
    });
    const { body } = await school.call('PATCH', '/me', {
      website: 'javascript:alert(1)',
      displayName: 'x',
      phone: 'call me',
    });
    assert.deepEqual(Object.keys(body.fields).sort(), [
      'displayName',
      'phone',
      'website',
    ]);
  });
});
