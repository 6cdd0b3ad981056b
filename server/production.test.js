import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import WebSocket from 'ws';
import { VERSION } from './config.js';
import { signUpByMail } from './testing/client.js';
import { freePort } from './testing/freePort.js';
import { POSTGRES } from './testing/harness.js';
import { openMailbox, productionSettings } from './testing/mailbox.js';
import {
  refuse,
  startServerProcess,
  succeed,
} from './testing/serverProcess.js';
import { say, socketUrl } from './testing/socket.js';
import {
  rowsIn,
  storageFor,
  withDatabase,
  withServer,
} from './testing/storage.js';

let mailbox;
before(async () => {
  mailbox = await openMailbox();
});
after(() => mailbox.close());

const settingsFor = async t => ({
  ...productionSettings(mailbox),
  ...(await storageFor(t, POSTGRES)),
  PORT: '0',
});

async function withProcess(settings, work) {
  const server = await startServerProcess(settings);
  return work(server).finally(() => server.stop());
}

async function refuseInOneLine(settings, message) {
  const output = await refuse(['serve'], settings, message);
  const said = output
    .trim()
    .split('\n')
    .filter(line => !line.startsWith('{'));
  assert.equal(said.length, 1, output);
  return output;
}

test('the command explains itself', async () => {
  assert.equal(await succeed(['--version']), `${VERSION}\n`);
  assert.match(await succeed(['backup', '--help']), /restore SOURCE/);
  await refuse(['backup'], {}, /not a command.*backup TARGET/s);
});

test('each missing or malformed setting is named, and no value is shown', async () => {
  await refuse(
    ['serve'],
    {},
    /PUBLIC_URL is not set.*AUTH_SECRET is not set.*SMTP_URL is not set.*MAIL_FROM is not set/s,
  );

  const names =
    `PORT DATABASE_URL PUBLIC_URL AUTH_SECRET SMTP_URL MAIL_FROM MODERATOR_EMAILS
    MAX_POSTS_PER_DAY MAX_ACTIVE_LISTINGS TRUST_PROXY S3_URL TERMS_URL PRIVACY_URL LOG_LEVEL`.split(
      /\s+/,
    );
  const settings = Object.fromEntries(names.map(name => [name, 'hunter2']));
  const output = await refuse(['serve'], settings, /Check the settings/);
  assert.deepEqual(
    names.filter(name => !output.includes(`  ${name}: `)),
    [],
  );
  assert.doesNotMatch(output, /hunter2/);
});

test('a port in use, or a database that cannot be used, is one line', async t => {
  const settings = await settingsFor(t);
  await refuseInOneLine({ ...settings, PORT: mailbox.port }, /is in use.*PORT/);

  const DATABASE_URL = `postgres://gear:hunter2@127.0.0.1:${await freePort()}/gear`;
  const output = await refuseInOneLine(
    { ...settings, DATABASE_URL },
    /DATABASE_URL.*ECONNREFUSED/,
  );
  assert.doesNotMatch(output, /hunter2/);

  const file = join(settings.DATA_DIR, 'file');
  await writeFile(file, '');
  await refuseInOneLine(
    { ...settings, DATABASE_URL: '', DATA_DIR: file },
    /DATA_DIR/,
  );
  if (POSTGRES) {
    await refuseInOneLine(
      { ...settings, DATABASE_URL: new URL('absent', POSTGRES).href },
      /DATABASE_URL.*"absent" does not exist/,
    );
  }
});

test('a database of local mode is refused, and so is the reverse', async t => {
  const local = await settingsFor(t);
  await withServer(local, Date.now(), server => server.signUp());
  const rows = await withDatabase(local, rowsIn);
  await refuseInOneLine(local, /made in local mode/);
  assert.deepEqual(await withDatabase(local, rowsIn), rows);

  const production = await settingsFor(t);
  await (await startServerProcess(production)).stop();
  await refuse([], production, /made in production mode/);
});

test('it starts while mail is down, has no demo data, and never takes 000000', async t => {
  const port = await freePort();
  const settings = {
    ...(await settingsFor(t)),
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    DEMO: '1',
  };
  await withProcess(settings, async ({ visitor }) => {
    const email = 'rider@test.example';
    const statusOf = async (path, code) =>
      (await visitor.call('POST', path, { email, code })).status;
    assert.deepEqual(await visitor.getAll('/listings'), []);
    assert.equal(await statusOf('/auth/code/request'), 503);
    assert.equal(await statusOf('/auth/code/verify', '000000'), 400);

    const late = await openMailbox(port);
    t.after(late.close);
    assert.equal(await statusOf('/auth/code/request'), 200);
    assert.equal(await statusOf('/auth/code/verify', '000000'), 400);
    assert.equal(await statusOf('/auth/code/verify', late.codeFor(email)), 200);
  });
});

test('X-Forwarded-For counts only from a trusted proxy', async t => {
  const settings = await settingsFor(t);
  // Two visitors who are told the same allowance were counted apart.
  const countsApart = TRUST_PROXY =>
    withProcess({ ...settings, TRUST_PROXY }, async ({ visitor }) => {
      const leftFor = async chain => {
        const { headers } = await visitor.call('GET', '/config', undefined, {
          'x-forwarded-for': chain,
        });
        return Number(headers.get('x-ratelimit-remaining'));
      };
      const first = await leftFor('192.0.2.1');
      // What stands before the address that the proxy added is the client's own claim.
      assert.equal(await leftFor('192.0.2.9, 192.0.2.1'), first - 1);
      return (await leftFor('192.0.2.2')) === first;
    });
  assert.equal(await countsApart(''), false);
  assert.equal(await countsApart('10.0.0.0/8'), false);
  assert.equal(await countsApart('127.0.0.1'), true);
});

test('the log is JSON and holds nothing private, whatever goes wrong', async t => {
  const ownMailbox = await openMailbox();
  const settings = {
    ...(await settingsFor(t)),
    SMTP_URL: ownMailbox.url,
  };
  const spot = { name: 'Hidden Cove', lat: 36.031234, lng: -5.612345 };
  const centre = `lat=${spot.lat}&lng=${spot.lng}&q=zebedee`;
  const secrets = [
    settings.AUTH_SECRET,
    'zebedee',
    spot.name,
    '36.03',
    '-5.61',
    '@test.example',
  ];

  const { output } = await withProcess(settings, async server => {
    const { visitor } = server;
    const seller = await signUpByMail(server, ownMailbox, { homeSpot: spot });
    const buyer = await signUpByMail(server, ownMailbox, {
      displayName: 'zebedee',
    });
    for (const { email, accessToken, refreshToken } of [seller, buyer]) {
      secrets.push(ownMailbox.codeFor(email), accessToken, refreshToken);
    }
    await visitor.post('/auth/refresh', { refreshToken: seller.refreshToken });
    const listing = await seller.publish({
      title: 'Kite of zebedee',
      location: spot,
    });
    secrets.push(listing.photos[0].key);
    const chat = await buyer.post('/conversations', { listingId: listing.id });
    await say(server, buyer, chat.id, 'Ring zebedee');
    for (const path of [
      '/listings',
      '/places',
      '/users',
      '/nowhere',
      '/app/assets/gone.js',
      '/%zz',
    ]) {
      await buyer.call('GET', `${path}?${centre}`);
    }
    await buyer.call('POST', '/listings', { title: 'zebedee', location: spot });
    await fetch(`${server.url}/auth/refresh`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"refreshToken": zebedee',
    });
    const astray = new WebSocket(
      socketUrl(server).replace('/ws', `/config?${centre}`),
    );
    await once(astray, 'close').catch(String);

    await ownMailbox.close();
    const unsent = await visitor.call('POST', '/auth/code/request', {
      email: 'zebedee@test.example',
    });
    assert.equal(unsent.status, 503);
    await withDatabase(settings, db =>
      db.schema.alterTable('messages').renameTo('gone').execute(),
    );
    await assert.rejects(say(server, buyer, chat.id, 'zebedee again'));
    assert.equal(
      (await buyer.call('GET', `/conversations/${chat.id}/messages`)).status,
      500,
    );
    return server.stop();
  }).finally(ownMailbox.close);

  const entries = output
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  assert.ok(entries.some(entry => entry.req?.route === '/listings'));
  assert.ok(entries.some(entry => /messages/.test(entry.err?.stack)));
  // Numbers of the logger's own could match a code or a coordinate by chance.
  const said = JSON.stringify(
    entries.map(({ time, pid, hostname, responseTime, ...rest }) => rest),
  );
  assert.deepEqual(
    secrets.filter(secret => said.includes(secret)),
    [],
  );
});
