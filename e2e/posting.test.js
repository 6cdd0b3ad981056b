import assert from 'node:assert/strict';
import { test } from 'node:test';
import { snapToGrid } from '../rules/geo.js';
import { appUnderTest, expectAccessible, TARIFA } from './support/index.js';
import {
  addPhotos,
  button,
  choice,
  describeKite,
  field,
} from './support/posting.js';

const app = appUnderTest({ DEMO: '0' });

async function openForm(options) {
  const seller = await app.server.signUp({ homeSpot: TARIFA });
  const page = await app.open({ user: seller, place: TARIFA, ...options });
  await button(page, 'Post').click();
  return { seller, page };
}

const openProfile = page => page.getByRole('tab', { name: /^Profile/ }).click();

test('check 1: a Sell listing is posted in at most 10 taps, opens, and is under Active', async () => {
  const seller = await app.server.signUp({ homeSpot: TARIFA });
  const page = await app.open({ user: seller, place: TARIFA, locale: 'en-GB' });
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });
  await button(page, 'Post').click();
  await addPhotos(page, 2);
  await field(page, 'Title').click();
  await page.keyboard.type('Core XR7 9qm 2021');
  await choice(page, 'Good').click();
  await button(page, 'Currency: EUR').waitFor();
  await field(page, 'Price').click();
  await page.keyboard.type('600');
  await page.getByText('Understood: €600.00').waitFor();
  await button(page, 'Publish').click();

  await page.getByRole('heading', { name: 'Core XR7 9qm 2021' }).waitFor();
  await page.getByText(/^Active until/).waitFor();
  // The system's picker takes one for each photo, and one to finish.
  const taps = (await page.evaluate(() => window.taps)) + 3;
  assert.ok(taps <= 10, `${taps} taps`);
  const [listing, ...others] = await seller.getAll('/me/listings');
  assert.deepEqual(others, []);
  assert.equal(listing.photos.length, 2);
  assert.deepEqual(listing, {
    ...listing,
    status: 'active',
    category: 'kite',
    price: 60000,
    currency: 'EUR',
    condition: 'good',
    brand: 'Core',
    model: 'XR7',
    size: '9 m²',
    year: 2021,
  });

  await page.goBack();
  await openProfile(page);
  await choice(page, 'Active (1)').waitFor();
  await page.getByTestId('own-listing').getByText(listing.title).waitFor();
  await choice(page, 'Drafts').waitFor();
  await expectAccessible(page);
});

test('check 2: with no photo, the error is scrolled to under the photos and nothing is created', async () => {
  const { seller, page } = await openForm();
  await describeKite(page);
  await field(page, 'Description').click();
  await button(page, 'Publish').click();

  const error = page.getByTestId('photo-field').getByRole('alert');
  assert.equal(await error.textContent(), 'Add at least one photo.');
  await page.waitForFunction(
    element => element.getBoundingClientRect().top > 100,
    await error.elementHandle(),
  );
  assert.equal(await field(page, 'Price').inputValue(), '600');
  assert.deepEqual(await seller.getAll('/me/listings'), []);
  await expectAccessible(page);
});

test('check 9: offline, Publish saves a draft and says so; online again, it posts', async () => {
  const { seller, page } = await openForm();
  await page.context().setOffline(true);
  await addPhotos(page, 1);
  await describeKite(page);
  await button(page, 'Publish').click();

  await page
    .getByText('Saved as a draft. It will post when you are online.')
    .waitFor();
  await openProfile(page);
  await choice(page, 'Drafts (1)').click();
  await page
    .getByTestId('own-draft')
    .getByText(/Waiting for a signal/)
    .waitFor();
  assert.deepEqual(await seller.getAll('/me/listings'), []);

  await page.context().setOffline(false);
  await choice(page, 'Active (1)').waitFor();
  await choice(page, 'Drafts').waitFor();
  assert.equal((await seller.getAll('/me/listings')).length, 1);
});

test('a failed upload blocks publishing until its retry works', async () => {
  const { seller, page } = await openForm();
  await page.route('**/media', route => route.fulfill({ status: 503 }));
  await addPhotos(page, 1);
  await describeKite(page);
  await button(page, 'Retry photo 1').waitFor();
  await button(page, 'Publish').click();
  await page.getByText(/^A photo is not uploaded yet/).waitFor();
  assert.deepEqual(await seller.getAll('/me/listings'), []);

  await page.unroute('**/media');
  await button(page, 'Retry photo 1').click();
  await page.getByTestId('photo-up').waitFor();
  await page
    .getByText(/^A photo is not uploaded yet/)
    .waitFor({ state: 'hidden' });
  await button(page, 'Publish').click();
  await button(page, 'Mark sold').waitFor();
});

test('a reload keeps the text, the photos and the chosen cover', async () => {
  const { seller, page } = await openForm();
  await addPhotos(page, 3);
  await button(page, 'Make photo 3 the cover').click();
  await button(page, 'Remove photo 2').click();
  await describeKite(page);
  await page.reload();
  assert.equal(await field(page, 'Brand').inputValue(), 'Core');
  await button(page, 'Publish').click();
  await button(page, 'Mark sold').waitFor();
  const [{ photos }] = await seller.getAll('/me/listings');
  assert.deepEqual(
    photos.map(photo => photo.width),
    [480, 440],
  );
});

test('the address of a published draft starts a listing of its own', async () => {
  const { seller, page } = await openForm();
  await page.waitForURL(/draft=/);
  const address = page.url();
  for (const title of ['First kite wanted', 'Second kite wanted']) {
    await page.goto(address);
    await choice(page, 'Wanted').click();
    await field(page, 'Title').fill(title);
    await button(page, 'Publish').click();
    await page.getByRole('heading', { name: title }).waitFor();
  }
  assert.equal((await seller.getAll('/me/listings')).length, 2);
});

test('a rider’s true position is never sent as a listing’s place or a home spot', async () => {
  const position = { lat: 36.017342, lng: -5.609871 };
  const rider = await app.server.signUp();
  const page = await app.open({
    user: rider,
    geolocation: position,
    mode: 'near',
    place: { name: 'Tarifa', ...position },
  });
  const bodies = [];
  page.on('request', request => bodies.push(request.postData() ?? ''));

  async function postWanted(choosePlace) {
    await page.goto(`${app.server.url}/app/post`);
    await choice(page, 'Wanted').click();
    await field(page, 'Title').fill('Any foil wanted');
    await choosePlace?.();
    await button(page, 'Publish').click();
    await button(page, 'Mark found').waitFor();
  }
  async function chooseHere(name) {
    await page.getByRole('button', { name }).click();
    const here = page.getByRole('button', { name: /^Where I am now/ });
    await here.click();
    await here.waitFor({ state: 'hidden' });
  }
  await postWanted();
  await postWanted(() => chooseHere(/^Location:/));
  await page.goto(`${app.server.url}/app/profile/edit`);
  await chooseHere(/Choose your home spot/);
  await button(page, 'Save changes').click();
  await page.getByText('Profile saved').waitFor();

  const listings = await rider.getAll('/me/listings');
  const { homeSpot } = await rider.get('/me');
  assert.deepEqual(
    [...listings.map(listing => listing.location), homeSpot].map(
      ({ lat, lng }) => ({ lat, lng }),
    ),
    Array(3).fill(snapToGrid(position)),
  );
  assert.doesNotMatch(bodies.join(), /36\.0173|5\.6098/);
});

const OFFLINE_WAYS_TO_A_PLACE = {
  async 'Where I am now'(page) {
    await button(page, 'Post').click();
    await page.getByRole('button', { name: /^Location:/ }).click();
    await page.getByRole('button', { name: /^Where I am now/ }).click();
  },
  async 'Near me'(page) {
    await button(page, 'Near me').click();
    await page
      .getByRole('button', { name: /^Change place: Near me/ })
      .waitFor();
    await button(page, 'Post').click();
  },
};

for (const [way, openFormHere] of Object.entries(OFFLINE_WAYS_TO_A_PLACE)) {
  test(`offline, “${way}” is posted under the name of the nearest place`, async () => {
    const position = { lat: 54.4512, lng: 11.0534 };
    const rider = await app.server.signUp();
    const page = await app.open({ user: rider, geolocation: position });
    await button(page, 'Near me').waitFor();
    await page.context().setOffline(true);
    await openFormHere(page);
    await button(page, `Location: ${way}`).waitFor();
    await addPhotos(page, 1);
    await describeKite(page);
    await button(page, 'Publish').click();
    await page.getByText('It will post when you are online').waitFor();

    await page.context().setOffline(false);
    await page.getByText('is now online').waitFor();
    const point = snapToGrid(position);
    const nearest = await rider.get('/places/nearest', point);
    const [{ location }] = await rider.getAll('/me/listings');
    assert.deepEqual(
      [location.name, location.lat, location.lng],
      [nearest.name, point.lat, point.lng],
    );
  });
}
