import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { until } from '../server/testing/until.js';
import { appUnderTest, TARIFA } from './support/index.js';
import { button } from './support/posting.js';

const app = appUnderTest();

async function launchedOnce() {
  await (await app.server.signUp()).publish({ title: 'Kept kite' });
  const page = await app.open({ place: TARIFA });
  await page.waitForFunction(() =>
    localStorage.getItem('kitegear:queries')?.includes('Kept kite'),
  );
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  return page;
}

test('with no connection and an empty HTTP cache, a second launch shows the Feed', async () => {
  const page = await launchedOnce();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await page.getByText('Kept kite').first().waitFor();
  await page.getByText('Offline', { exact: true }).waitFor();
});

test('a new release replaces the one that was kept', async t => {
  const page = await launchedOnce();
  const { WEB_DIR } = app.server.env;
  const next = await mkdtemp(join(tmpdir(), 'kitegear-release-'));
  t.after(async () => {
    await app.server.restart({ WEB_DIR });
    await rm(next, { recursive: true });
  });
  await cp(WEB_DIR, next, { recursive: true });
  const rewrite = async (name, old, changed) => {
    const text = await readFile(join(next, name), 'utf8');
    await writeFile(join(next, name), text.replace(old, changed));
  };
  await rewrite('index.html', '<body', '<body id="next"');
  await rewrite('serviceWorker.js', /"name":"\w+"/, '"name":"next"');
  await app.server.restart({ WEB_DIR: next });

  await page.reload();
  await until(
    'only the new release is kept',
    async () => (await page.evaluate(() => caches.keys())).join() === 'next',
  );
  await page.context().setOffline(true);
  await page.reload();
  assert.equal(await page.locator('body').getAttribute('id'), 'next');
});

test('Follow shows before the server answers, and rolls back when refused', async () => {
  const seller = await app.server.signUp({ displayName: 'Ana' });
  const user = await app.server.signUp();
  const page = await app.open({ user, path: `u/${seller.id}` });
  let hold;
  const held = new Promise(resolve => (hold = resolve));
  await page.route(`**/follows/${seller.id}`, hold);
  await button(page, 'Follow Ana').click();
  await button(page, 'Following Ana').waitFor();

  await seller.put(`/blocks/${user.id}`, {});
  await (await held).continue();
  await page.getByTestId('toast').waitFor({ state: 'attached' });
  await button(page, 'Follow Ana').waitFor();
});

test('a tapped card shows its thumbnail and title while the network is silent', async () => {
  const location = { name: 'Dakhla', lat: 23.7, lng: -15.9 };
  const seller = await app.server.signUp();
  const { photos } = await seller.publish({ title: 'Tapped kite', location });
  const page = await app.open({ place: location });
  await page.waitForFunction(() => document.images[0]?.naturalWidth);
  await page.context().setOffline(true);
  await page.getByTestId('listing-card').click();
  await page.getByRole('heading', { name: 'Tapped kite' }).waitFor();
  const thumb = button(page, 'Photo 1 of 1').locator(
    `img[src$="${photos[0].thumbUrl}"]`,
  );
  await until('the thumbnail is drawn', () =>
    thumb.evaluate(image => image.naturalWidth),
  );
});

test('a map first opened without a signal is drawn once there is one', async () => {
  const page = await launchedOnce();
  await page.context().setOffline(true);
  await Promise.all([
    page.waitForEvent('requestfailed', request =>
      /LeafletMap.*js$/.test(request.url()),
    ),
    page.getByRole('tab', { name: 'Map' }).click(),
  ]);
  await page.context().setOffline(false);
  const pane = page.locator('.leaflet-map-pane');
  await pane.locator('canvas').first().waitFor();
  assert.equal(
    await pane.evaluate(element => getComputedStyle(element).position),
    'absolute',
  );
});
