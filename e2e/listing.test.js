import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  appUnderTest,
  drawPhoto,
  expectAccessible,
  screenshot,
  TARIFA,
} from './support/index.js';

const app = appUnderTest();

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name });
const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const cardOf = (page, { title }) =>
  page.getByTestId('listing-card').filter({ hasText: title });
const hasLoadedMap = page =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .some(({ name }) => name.includes('Leaflet')),
  );

test('a listing shows its facts, photos and poster, and its map only in view', async () => {
  const ana = await app.server.signUp({ displayName: 'Ana Levante' });
  const listing = await ana.publish({
    title: 'Duotone Evo SLS 9 m²',
    description: 'Holds air overnight.',
    price: 42000,
    currency: 'GBP',
    negotiable: true,
    brand: 'Duotone',
    model: 'Evo SLS',
    size: '9',
    year: 2023,
    facts: { barIncluded: 'yes' },
    photos: [
      await ana.upload(),
      await ana.upload(await drawPhoto({ background: '#f43f5e' })),
    ],
  });
  const page = await app.open({ place: TARIFA, path: `l/${listing.id}` });
  await heading(page, listing.title).waitFor();
  for (const text of [/£420 ≈\s€/, 'Negotiable', 'Holds air', 'Ana Levante']) {
    await shown(page, text);
  }
  assert.deepEqual(await page.getByRole('listitem').allTextContents(), [
    'BrandDuotone',
    'ModelEvo SLS',
    'Size9 m²',
    'Year2023',
    'ConditionGood',
    'CategoryKite',
    'BarWith bar',
  ]);
  assert.equal(await hasLoadedMap(page), false);
  await expectAccessible(page);
  await screenshot(page, 'listing');

  await button(page, 'Photo 2 of 2').click();
  await button(page, 'Previous photo').waitFor();
  await button(page, 'Close').click();
  await shown(page, '2 / 2');

  await button(page, 'Report this listing').scrollIntoViewIfNeeded();
  await page.getByLabel('Approximate place near Tarifa').waitFor();
  assert.equal(await hasLoadedMap(page), true);
});

test('a card opens its listing before the server answers', async () => {
  const seller = await app.server.signUp();
  const listing = await seller.publish({
    type: 'wanted',
    category: 'foil',
    title: 'Mast of 85 cm',
    description: 'Carbon, please.',
  });
  const page = await app.open({ place: TARIFA, dark: true });
  await page.route(`**/listings/${listing.id}?*`, () => {});
  await cardOf(page, listing).click();
  await heading(page, listing.title).waitFor();
  await shown(page, 'Carbon, please.');
  await expectAccessible(page);
  await screenshot(page, 'listing-wanted');
});

test('a listing deleted since the Feed loaded says so, and leads back', async () => {
  const seller = await app.server.signUp();
  const listing = await seller.publish({ title: 'Soon gone kite' });
  const page = await app.open({ place: TARIFA });
  await cardOf(page, listing).waitFor();
  await seller.delete(`/listings/${listing.id}`);
  await cardOf(page, listing).click();
  await heading(page, 'This listing is not available').waitFor();
  await screenshot(page, 'listing-gone');
  await button(page, 'Find other gear').click();
  await heading(page, /near Tarifa/).waitFor();
  await cardOf(page, listing).waitFor({ state: 'detached' });
});

test('a rate limit is not taken for a listing that is gone', async () => {
  const seller = await app.server.signUp();
  const listing = await seller.publish({ title: 'Still here kite' });
  const page = await app.open({ place: TARIFA });
  const json = { code: 'limit', message: 'Too many requests.' };
  await page.route(`**/listings/${listing.id}?*`, route =>
    route.fulfill({ status: 429, json }),
  );
  await page.goto(`${app.server.url}/app/l/${listing.id}`);
  await shown(page, json.message);
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await heading(page, listing.title).waitFor();
});

test('others can report a listing, and its owner gets the owner’s actions', async () => {
  const owner = await app.server.signUp();
  const path = `l/${(await owner.publish()).id}`;
  const own = await app.open({ user: owner, path });
  await button(own, 'Mark sold').waitFor();
  assert.equal(await button(own, 'Report this listing').count(), 0);
  await screenshot(own, 'listing-own');

  const page = await app.open({ user: await app.server.signUp(), path });
  await button(page, 'Report this listing').click();
  await page.getByRole('dialog').getByRole('radiogroup').waitFor();
});
