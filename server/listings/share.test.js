import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startServer } from '../testing/harness.js';

let server;
let owner;
before(async () => {
  server = await startServer({
    PUBLIC_URL: 'https://gear.example',
    APPLE_APP_ID: 'TEAM123456.app.kitegear',
    ANDROID_CERT_SHA256: 'AA:BB, CC:DD',
  });
  owner = await server.signUp({ displayName: 'Ana <b>' });
});
after(() => server.close());

async function open(path, headers) {
  const answer = await server.visitor.call('GET', path, undefined, headers);
  return { ...answer, page: answer.body.toString() };
}

const tagOf = (page, name) =>
  new RegExp(`property="og:${name}" content="([^"]*)"`).exec(page)?.[1];

test('a listing’s page has its preview, with users’ text kept as text', async () => {
  const { id, photos } = await owner.publish({ title: 'Evo "9" <i>& bar' });
  const { page, headers } = await open(`/l/${id}`);
  assert.equal(tagOf(page, 'title'), 'Evo &quot;9&quot; &lt;i&gt;&amp; bar');
  assert.equal(tagOf(page, 'description'), '€600 · Good · Tarifa');
  assert.equal(tagOf(page, 'image'), `https://gear.example${photos[0].url}`);
  assert.doesNotMatch(page, /<i>|36\.0/);
  assert.match(headers.get('content-security-policy'), /default-src 'none'/);

  const german = await open(`/l/${id}`, { 'accept-language': 'de-DE' });
  assert.match(german.page, /lang="de"[^]*600\s€/);
});

test('a Wanted listing needs no photo or price', async () => {
  const { id } = await owner.publish({ type: 'wanted' });
  const { page } = await open(`/l/${id}`);
  assert.equal(tagOf(page, 'description'), 'Wanted · Tarifa');
  assert.equal(tagOf(page, 'image'), undefined);
});

test('a closed listing says so in place of its price', async () => {
  const summaries = {
    sell: 'Sold · Good · Tarifa',
    wanted: 'Found · Wanted · Tarifa',
  };
  for (const [type, summary] of Object.entries(summaries)) {
    const { id } = await owner.publish({ type, price: 60000 });
    await owner.patch(`/listings/${id}`, { status: 'sold' });
    const { page } = await open(`/l/${id}`);
    assert.equal(tagOf(page, 'description'), summary);
    assert.doesNotMatch(page, /€600/);
  }
});

test('what a visitor may not open has no page', async () => {
  const { id } = await owner.publish({ title: 'Resting kite' });
  await owner.patch(`/listings/${id}`, { status: 'paused' });
  const gone = await server.signUp();
  await gone.delete('/me');
  for (const path of [`/l/${id}`, '/l/nonsense', `/u/${gone.id}`]) {
    const { status, page } = await open(path);
    assert.equal(status, 404);
    assert.match(page, /no longer here/);
    assert.doesNotMatch(page, /Resting/);
  }
});

test('a profile’s page leads to the profile in the app', async () => {
  const { page } = await open(`/u/${owner.id}`);
  assert.equal(tagOf(page, 'title'), 'Ana &lt;b&gt;');
  assert.ok(page.includes(`href="kitegear://u/${owner.id}"`));
  assert.ok(page.includes(`href="/app/u/${owner.id}"`));
});

test('the host names the phone apps that may open its links', async () => {
  const { applinks } = await server.visitor.get(
    '/.well-known/apple-app-site-association',
  );
  assert.deepEqual(applinks.details[0].appIDs, ['TEAM123456.app.kitegear']);
  const [{ target }] = await server.visitor.get('/.well-known/assetlinks.json');
  assert.deepEqual(target.sha256_cert_fingerprints, ['AA:BB', 'CC:DD']);
});
