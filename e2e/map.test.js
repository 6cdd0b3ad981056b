import assert from 'node:assert/strict';
import { test } from 'node:test';
import { travel } from '../rules/geo.js';
import { appUnderTest, expectAccessible, TARIFA } from './support/index.js';

const app = appUnderTest({
  DEMO: '0',
  MAX_POSTS_PER_DAY: '400',
  MAX_ACTIVE_LISTINGS: '400',
});

// Each test has a part of the world to itself.
const DAKHLA = { name: 'Dakhla', lat: 23.72, lng: -15.93 };
const CUMBUCO = { name: 'Cumbuco', lat: -3.63, lng: -38.73 };
const TAVEUNI = { name: 'Taveuni', lat: -16.8, lng: 179.95 };
const LEUCATE = { name: 'Leucate', lat: 42.91, lng: 3.03 };
const PAJE = { name: 'Paje', lat: -6.27, lng: 39.53 };
const MUI_NE = { name: 'Mui Ne', lat: 10.93, lng: 108.28 };

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name });
const mapOf = page => page.getByRole('group', { name: 'Map of this area' });
const markers = page =>
  mapOf(page).getByRole('button', { name: /listings$|, / });

async function publishMany(count, location) {
  const seller = await app.server.signUp();
  for (let made = 0; made < count; made += 1) {
    await seller.publish({ location });
  }
}

/** Taps the only cluster, and gives the number of listings in the markers that replace it. */
async function splitCluster(page, count, fewestMarkers = 2) {
  const cluster = button(mapOf(page), `${count} listings`);
  await cluster.waitFor();
  assert.equal(await markers(page).count(), 1);
  await cluster.click();
  await markers(page)
    .nth(fewestMarkers - 1)
    .waitFor();
  const labels = await markers(page).evaluateAll(all =>
    all.map(marker => marker.ariaLabel),
  );
  return labels.reduce((sum, label) => sum + (parseInt(label, 10) || 1), 0);
}

async function expectNoOverlap(page) {
  const boxes = await markers(page).evaluateAll(all =>
    all.map(marker =>
      marker.firstElementChild.getBoundingClientRect().toJSON(),
    ),
  );
  assert.ok(boxes.every(box => box.width >= 44));
  const covers = (a, b) =>
    a !== b &&
    a.left < b.right &&
    b.left < a.right &&
    a.top < b.bottom - 3 &&
    b.top < a.bottom - 3;
  assert.deepEqual(
    boxes.filter(a => boxes.some(b => covers(a, b))),
    [],
  );
}

test('check 5: 30 listings in one town are one cluster, which a tap splits', async () => {
  await publishMany(30, TARIFA);
  const page = await app.open({ place: TARIFA });
  await tab(page, 'Map').click();
  assert.equal(await splitCluster(page, 30), 30);
  await button(page, '30 listings in this area').waitFor();
  await expectNoOverlap(page);
  await expectAccessible(page);
});

test('check 8: a listing marked sold leaves Search and Map, and is Sold on the profile', async () => {
  const owner = await app.server.signUp();
  await owner.publish({ title: 'Core XR 9m', location: DAKHLA });
  const page = await app.open({ user: owner, place: DAKHLA, path: 'search' });
  await page.getByRole('textbox').fill('core xr');
  await page.getByRole('textbox').press('Enter');
  await page.getByRole('heading', { name: '1 listing' }).waitFor();
  await button(page, 'Show on the map').click();
  await button(page, 'Remove “core xr”').waitFor();
  await button(page, 'Kite, €600').click();
  await page.getByTestId('map-listing').click();

  await button(page, 'Mark sold').click();
  await button(page, 'Confirm sale').click();
  await button(page, 'Confirm sale').waitFor({ state: 'detached' });
  await button(page, 'Back').click();

  await page.getByText('No gear here. Zoom out').waitFor();
  assert.equal(await markers(page).count(), 0);
  await tab(page, 'Feed').click();
  await page.getByRole('heading', { name: '0 listings' }).waitFor();
  await page
    .getByRole('heading', { name: 'Nothing fits your search' })
    .waitFor();
  await tab(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Sold (1)' }).click();
  await page
    .getByTestId('own-listing')
    .filter({ hasText: 'Core XR 9m' })
    .getByText('Sold', { exact: true })
    .waitFor();
});

test('a cluster that the server made has its exact number, and refines when tapped', async () => {
  await publishMany(310, CUMBUCO);
  const page = await app.open({ place: CUMBUCO, radius: 250, path: 'map' });
  // From this far the server gives one town four pins at most.
  assert.equal(await splitCluster(page, 310, 5), 310);
});

test('gear on both sides of 180° shows, also as a list', async () => {
  const seller = await app.server.signUp();
  await seller.publish({ location: { ...TAVEUNI, lng: 179.7 } });
  await seller.publish({
    type: 'wanted',
    location: { ...TAVEUNI, lng: -179.8 },
  });
  const page = await app.open({ place: TAVEUNI, path: 'map' });
  await button(page, 'Kite, €600').waitFor();
  await button(page, 'Kite, Wanted').waitFor();
  await button(page, '2 listings in this area').click();
  await page.getByTestId('map-listing').nth(1).waitFor();
  await expectAccessible(page);
});

test('the map’s code loads with the map, and Search this area finds what came into view', async () => {
  await publishMany(1, { name: 'Inland', ...travel(LEUCATE, 80, 270) });
  const page = await app.open({ place: LEUCATE });
  const hasMapCode = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .some(({ name }) => /Leaflet/.test(name)),
    );
  await page.getByRole('heading', { name: 'No gear here yet' }).waitFor();
  assert.equal(await hasMapCode(), false);

  await tab(page, 'Map').click();
  await page.getByText('No gear here. Zoom out').waitFor();
  assert.equal(await hasMapCode(), true);
  await button(page, 'Zoom out').click();
  await button(page, 'Search this area').click();
  await button(page, 'Kite, €600').waitFor();
  assert.equal(await button(page, 'Search this area').count(), 0);
});

test('an empty map leads to the nearest gear, close by or far off', async () => {
  const perth = { name: 'Perth', lat: -31.95, lng: 115.86 };
  await publishMany(1, perth);
  for (const km of [80, 600]) {
    const place = { name: 'Inland', ...travel(perth, km, 90) };
    const page = await app.open({ place, radius: 25, path: 'map' });
    await button(page, 'Show the nearest gear').click();
    await button(page, 'Kite, €600').waitFor();
  }
});

test('a school and a shop at one address open as a list that leads to them', async () => {
  for (const [kind, displayName] of [
    ['school', 'Lagoon School'],
    ['shop', 'Lagoon Shop'],
  ]) {
    await app.server.signUp({ kind, displayName, homeSpot: PAJE });
  }
  const page = await app.open({ place: PAJE, path: 'map?layer=people' });
  await button(mapOf(page), '2 schools and shops').click();
  await page.getByTestId('map-base').filter({ hasText: 'Lagoon Shop' }).click();
  await page.getByRole('heading', { name: 'Lagoon Shop' }).waitFor();
});

test('on a small phone, the card of a pin low on the map opens above it', async () => {
  await publishMany(1, { name: 'South', ...travel(MUI_NE, 25, 180) });
  const page = await app.open({
    place: MUI_NE,
    path: 'map',
    viewport: { width: 320, height: 568 },
  });
  const pin = button(page, 'Kite, €600');
  await pin.click();
  const card = await page.getByTestId('map-listing').boundingBox();
  assert.ok(card.y + card.height < (await pin.boundingBox()).y);
});
