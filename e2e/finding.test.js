import assert from 'node:assert/strict';
import { test } from 'node:test';
import { snapToGrid, travel } from '../rules/geo.js';
import {
  appUnderTest,
  expectAccessible,
  screenshot,
  TARIFA,
} from './support/index.js';

// Each test has its own part of the world, so they share one server.
const app = appUnderTest({ MAX_POSTS_PER_DAY: '50' });
const CUMBUCO = { name: 'Cumbuco', lat: -3.627, lng: -38.729 };
const MAUI = { name: 'Kanaha', lat: 20.9, lng: -156.44 };
const PERTH = { name: 'Perth', lat: -31.95, lng: 115.86 };

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name });
const card = (page, hasText) =>
  page.getByTestId('listing-card').filter({ hasText, visible: true });
const openPicker = page => button(page, /^Change place/).click();
const publish = async fields => (await app.server.signUp()).publish(fields);
const isListingsCall = url => new URL(url).pathname === '/listings';

async function inspect(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test('a first launch on an empty server asks for a place and offers posting', async () => {
  const page = await app.open();
  await heading(page, 'Where do you ride?').waitFor();
  await heading(page, 'No gear here yet').waitFor();
  await button(page, 'Post a Wanted listing').waitFor();
  await inspect(page, 'feed-first-launch');
});

test('check 3: the Feed filtered to Wanted and Foil shows the listing with no price', async () => {
  await publish({ type: 'wanted', category: 'foil', title: 'Front wing' });
  await publish({ type: 'wanted', category: 'kite', title: 'Any big kite' });
  await publish({ category: 'foil', title: 'Foil to sell' });
  const page = await app.open({
    user: await app.server.signUp(),
    place: TARIFA,
  });
  await card(page, 'Foil to sell').waitFor();
  await inspect(page, 'feed');
  await radio(page, 'Wanted').click();
  await page.getByRole('checkbox', { name: 'Foils' }).click();
  await heading(page, '1 near Tarifa').waitFor();
  await card(page, 'Front wing').getByText('Wanted').waitFor();
  assert.equal(await card(page).count(), 1);
  assert.doesNotMatch(await card(page).innerText(), /€|Up to/);

  await button(page, 'Foils by size and brand').click();
  await page.waitForURL(/browse\/foil/);
});

test('check 4: a listing 40 km from a trip is absent at 25 km and shown at 50 km', async () => {
  const { items } = await app.server.visitor.get('/places', { q: 'Leucate' });
  const location = { name: 'Inland', ...travel(items[0], 40, 270) };
  await publish({ title: 'Kite further out', location });
  const page = await app.open();
  await openPicker(page);
  await radio(page, '25 km').click();
  await page.getByRole('textbox').fill('leucate');
  await button(page, /^Leucate, .*France$/)
    .first()
    .click();
  await button(page, 'Widen to 50 km · 1 listing').waitFor();
  assert.equal(await card(page).count(), 0);
  await inspect(page, 'feed-empty');

  await openPicker(page);
  await radio(page, '50 km').click();
  await inspect(page, 'place-picker');
  await button(page, /^Show gear within 50 km/).click();
  await card(page, 'Kite further out').getByText('40 km').waitFor();

  await page.reload();
  await button(page, 'Change place: Leucate · 50 km').waitFor();
  await card(page, 'Kite further out').waitFor();
});

test('check 11: with location denied, Near me is disabled and the home spot is offered', async () => {
  const user = await app.server.signUp({ homeSpot: TARIFA });
  const page = await app.open({ user, place: PERTH, dark: true });
  // Granting nothing denies everything.
  await page.context().grantPermissions([]);
  await openPicker(page);
  assert.ok(await button(page, 'Near me, Location access is off').isDisabled());
  await page.getByText('allow location access').waitFor();
  await inspect(page, 'place-picker-denied');
  await button(page, 'Home spot, Tarifa').click();
  await button(page, 'Change place: Tarifa').waitFor();
});

test('Near me and a new home spot never send the true position', async () => {
  const geolocation = { lat: 36.012345, lng: -5.604321 };
  const user = await app.server.signUp();
  const page = await app.open({ user, geolocation });
  const sent = [];
  page.on('request', request => sent.push(request.url(), request.postData()));
  await button(page, 'Near me').click();
  await heading(page, /near Tarifa/).waitFor();

  await openPicker(page);
  await button(page, 'Home spot, Set your home spot').click();
  await button(page, /^Where I am now/).click();
  await button(page, 'Change place: Tarifa').waitFor();
  assert.deepEqual((await user.get('/me')).homeSpot, {
    name: 'Tarifa',
    ...snapToGrid(geolocation),
  });
  assert.doesNotMatch(sent.join(), /36\.012345|5\.604321/);
});

test('where 250 km is empty, the nearest place with gear is one tap away', async () => {
  await publish({ title: 'Kite in Ceará', location: CUMBUCO });
  const place = { name: 'Recife', lat: -8.05, lng: -34.9 };
  const page = await app.open({ place, radius: 10 });
  await page.getByText('Nothing within 250 km of Recife.').waitFor();
  await button(page, /Brazil.*1 listing/).click();
  await card(page, 'Kite in Ceará').waitFor();
});

test('a country’s name finds its places with gear, in German too', async () => {
  const location = { name: 'Paje', lat: -6.27, lng: 39.53 };
  await publish({ title: 'Kite on Zanzibar', location });
  const page = await app.open({ path: 'place', locale: 'de-DE' });
  await page.getByRole('textbox').fill('Tansania');
  await button(page, /^Auf der Karte/).waitFor({ state: 'detached' });
  await button(page, /Tansania, 1 Anzeige$/).click();
  await card(page, 'Kite on Zanzibar').waitFor();
});

test('cards stand in two columns on a phone, and four or five on a tablet', async () => {
  const place = { name: 'Cabarete', lat: 19.75, lng: -70.41 };
  const seller = await app.server.signUp();
  for (let made = 0; made < 6; made += 1) {
    await seller.publish({ location: place });
  }
  for (const [width, columns] of [
    [320, 2],
    [820, 4],
    [1180, 5],
  ]) {
    const page = await app.open({ place, viewport: { width, height: 900 } });
    await card(page).nth(5).waitFor();
    const boxes = await card(page).evaluateAll(all =>
      all.map(one => one.getBoundingClientRect().toJSON()),
    );
    assert.equal(new Set(boxes.map(box => box.left)).size, columns);
    assert.ok(boxes.every(box => box.right <= width));
  }
});

test('the Feed loads one page, then more, and a relaunch shows it before any reply', async () => {
  const seller = await app.server.signUp();
  for (let number = 1; number <= 25; number += 1) {
    await seller.publish({ title: `Maui kite ${number}.`, location: MAUI });
  }
  const page = await app.open({ place: MAUI });
  await heading(page, '25 near Kanaha').waitFor();
  await page.waitForFunction(() =>
    localStorage.getItem('kitegear:queries')?.includes('Maui kite 25.'),
  );
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  assert.equal(loaded.filter(isListingsCall).length, 1);
  assert.doesNotMatch(loaded.join(), /Leaflet/);

  await page.mouse.move(200, 500);
  while ((await card(page, 'Maui kite 1.').count()) === 0) {
    await page.mouse.wheel(0, 600);
  }

  await page.route(isListingsCall, () => {});
  await Promise.all([
    page.waitForRequest(request => isListingsCall(request.url())),
    page.reload(),
  ]);
  await card(page, 'Maui kite 25.').waitFor();
  await page.context().setOffline(true);
  await page.getByText('Offline', { exact: true }).waitFor();
  await card(page, 'Maui kite 25.').waitFor();
  await inspect(page, 'feed-offline');
});

test('a Feed that fails to load offers a retry', async () => {
  const page = await app.open({ place: PERTH });
  await heading(page, 'No gear here yet').waitFor();
  await page.route(isListingsCall, route => route.fulfill({ status: 503 }));
  await radio(page, 'Sell').click();
  await heading(page, 'That did not load').waitFor();
  await inspect(page, 'feed-error');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await heading(page, 'No gear here yet').waitFor();
});

test('a visitor who chooses Home spot signs in and gets it', async () => {
  const { email } = await app.server.signUp({ homeSpot: PERTH });
  const page = await app.open();
  await openPicker(page);
  await button(page, /^Home spot, Sign in/).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('000000');
  await button(page, 'Change place: Perth').waitFor();
});

test('an empty Feed starts a Wanted listing with its category and place', async () => {
  const user = await app.server.signUp({ homeSpot: TARIFA });
  const page = await app.open({ user, place: PERTH, radius: 25 });
  await page.getByRole('checkbox', { name: 'Wings' }).click();
  await button(page, 'Post a Wanted listing').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Any light one');
  await button(page, 'Publish').click();
  await heading(page, 'Any light one').waitFor();
  const [{ type, category, radius, location }] =
    await user.getAll('/me/listings');
  assert.deepEqual(
    [type, category, radius, location.name],
    ['wanted', 'wing', 25, 'Perth'],
  );
});

test('with no place chosen, a card names its own, cut to fit', async () => {
  const name = 'Playa de la Laguna de los Siete Colores, Bacalar';
  const location = { name, lat: 18.68, lng: -88.39 };
  await publish({ title: 'Kite by the lagoon', location });
  const page = await app.open();
  const found = card(page, 'Kite by the lagoon');
  const label = await found.getByText(name).boundingBox();
  const edge = await found.boundingBox();
  assert.ok(label.x + label.width <= edge.x + edge.width);
});
