import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  mostCardsMounted,
  PAGE_SIZE,
  PERTH,
  publishLongList,
  publishPage,
  ROOMY,
} from '../bench/app/market.js';
import { appUnderTest, TARIFA } from './support/index.js';

const MOST_MOUNTED = 80;
const MOST_APP_BYTES = 450_000;

const app = appUnderTest(ROOMY);

const downloads = page =>
  page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => ({
      path: new URL(entry.name).pathname,
      bytes: entry.transferSize,
    })),
  );
const sum = numbers => numbers.reduce((total, each) => total + each, 0);

test('the first page is one request, and costs at most a tenth of its uploaded photos', async t => {
  const uploads = await publishPage(await app.server.signUp());
  // Tall enough to load every card of the page.
  const viewport = { width: 390, height: 2600 };
  const page = await app.open({ place: TARIFA, viewport });
  await page.waitForFunction(
    count =>
      [...document.images].filter(image => image.naturalWidth).length === count,
    PAGE_SIZE,
  );
  const feed = (await downloads(page)).filter(
    ({ path }) => !path.startsWith('/app/'),
  );
  const bytes = sum(feed.map(file => file.bytes));
  const uploaded = sum([...uploads.values()]);
  t.diagnostic(`${bytes} bytes against ${uploaded} uploaded`);
  assert.ok(bytes > 0 && bytes <= uploaded / 10);
  assert.equal(feed.filter(({ path }) => path === '/listings').length, 1);
});

test('the cards mounted stay bounded while 500 scroll by', async t => {
  await publishLongList(await app.server.signUp());
  const most = await mostCardsMounted(await app.open({ place: PERTH }));
  t.diagnostic(`at most ${most} cards mounted`);
  assert.ok(most <= MOST_MOUNTED);
});

test('a first launch stays within its budget, and draws its icons', async t => {
  const page = await app.open();
  await page.getByRole('tab', { name: 'Feed' }).waitFor();
  const files = (await downloads(page)).filter(({ path }) =>
    path.startsWith('/app/'),
  );
  const bytes = sum(files.map(file => file.bytes));
  t.diagnostic(`${bytes} bytes`);
  assert.ok(bytes > 0 && bytes <= MOST_APP_BYTES);

  // An icon that the build left out shows as a question mark.
  assert.equal(await page.getByText('?', { exact: true }).count(), 0);
  const fonts = await page.evaluate(() =>
    document.fonts.load('1em Ionicons').then(({ length }) => length),
  );
  assert.equal(fonts, 1);
});

test('assets are immutable, the page is checked each time, and text is compressed', async () => {
  const headersOf = async (path, encoding) => {
    const reply = await app.server.visitor.call('GET', path, undefined, {
      'accept-encoding': encoding,
    });
    assert.equal(reply.status, 200);
    return Object.fromEntries(reply.headers);
  };
  const html = String(await app.server.visitor.get('/app/'));
  for (const path of html.match(/\/app\/assets\/[^"]+\.(js|css)/g)) {
    for (const encoding of ['br', 'gzip']) {
      const headers = await headersOf(path, encoding);
      assert.equal(headers['content-encoding'], encoding);
      assert.match(headers['content-type'], /javascript|css/);
      assert.match(headers['cache-control'], /immutable/);
      assert.match(headers.vary, /accept-encoding/i);
    }
  }
  for (const path of ['/app/', '/app/serviceWorker.js']) {
    assert.match((await headersOf(path, 'br'))['cache-control'], /max-age=0/);
  }
  const seller = await app.server.signUp();
  const location = { name: 'Dakhla', lat: 23.7, lng: -15.9 };
  await Promise.all([1, 2, 3].map(() => seller.publish({ location })));
  assert.equal(
    (await headersOf('/listings', 'gzip'))['content-encoding'],
    'gzip',
  );
});
