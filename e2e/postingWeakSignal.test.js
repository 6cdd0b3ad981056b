import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../rules/limits.js';
import { appUnderTest, TARIFA } from './support/index.js';
import {
  addPhotos,
  button,
  choice,
  describeKite,
  field,
} from './support/posting.js';

const app = appUnderTest({ DEMO: '0' });
const QUEUED = 'Saved as a draft. It will post when you are online.';

async function openProfile() {
  const seller = await app.server.signUp({ homeSpot: TARIFA });
  const page = await app.open({ user: seller, path: 'profile' });
  page.setDefaultTimeout(MINUTE);
  return { seller, page };
}

async function fillForm(page, photoCount) {
  await button(page, 'Post').click();
  await addPhotos(page, photoCount);
  await describeKite(page);
}

/** The server takes the post, and its reply never arrives. */
async function loseReply(route) {
  await route.fetch();
  await route.abort();
}

test('a throttled, dropping connection and a restart give one listing with all its photos', async () => {
  const { seller, page } = await openProfile();
  await button(page, 'Post').waitFor();
  const network = await page.context().newCDPSession(page);
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 300,
    downloadThroughput: 1_000_000,
    uploadThroughput: 4000,
  });
  let uploadsLeft = 1;
  let uploadsTaken = 0;
  await page.route('**/media', route => {
    if (uploadsLeft === 0) return route.abort();
    uploadsLeft--;
    uploadsTaken++;
    return route.continue();
  });
  await fillForm(page, 3);
  await page.getByTestId('photo-up').waitFor();
  await button(page, 'Publish').click();
  await page.getByText(QUEUED).waitFor();
  assert.deepEqual(await seller.getAll('/me/listings'), []);

  await page.goto('about:blank');
  uploadsLeft = Infinity;
  let posts = 0;
  await page.route('**/listings', route => {
    posts++;
    if (posts === 1) return route.abort();
    return posts === 2 ? loseReply(route) : route.continue();
  });
  await page.goto(`${app.server.url}/app/profile`);
  await page.getByText('“Core XR7 9qm 2021” is now online.').waitFor();

  const listings = await seller.getAll('/me/listings');
  assert.deepEqual(
    listings.map(({ photos }) => photos.map(photo => photo.width)),
    [[400, 440, 480]],
  );
  assert.deepEqual({ uploadsTaken, posts }, { uploadsTaken: 3, posts: 3 });
});

test('a draft changed after a lost reply updates the listing that it made', async () => {
  const { seller, page } = await openProfile();
  await fillForm(page, 1);
  await page.getByTestId('photo-up').waitFor();
  await page.route('**/listings', loseReply);
  await button(page, 'Publish').click();
  await page.getByText(QUEUED).waitFor();

  await choice(page, 'Drafts (1)').click();
  await page.getByTestId('own-draft').getByText('Core XR7').click();
  await field(page, 'Price').fill('550');
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await button(page, 'Publish').click();
  await button(page, 'Mark sold').waitFor();
  const listings = await seller.getAll('/me/listings');
  assert.deepEqual(
    listings.map(listing => listing.price),
    [55000],
  );
});

test('an upload that stalls counts as offline, and is tried again unasked', async () => {
  const { seller, page } = await openProfile();
  await page.clock.install();
  await page.route('**/media', () => {}, { times: 1 });
  const stalled = page.waitForRequest('**/media');
  await fillForm(page, 1);
  await stalled;
  await button(page, 'Publish').click();
  await page.getByText('Sending photo 1 of 1…').waitFor();
  await page.clock.fastForward(MINUTE);
  await page.getByText(QUEUED).waitFor();
  await choice(page, 'Active (1)').waitFor();
  const [listing] = await seller.getAll('/me/listings');
  assert.equal(listing.photos.length, 1);
});

test('a Wi-Fi portal’s page is not taken for the server’s reply', async () => {
  const { seller, page } = await openProfile();
  await fillForm(page, 1);
  await page.route(
    '**/listings',
    route =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Hotel</h1>' }),
    { times: 1 },
  );
  await button(page, 'Publish').click();
  await choice(page, 'Active (1)').waitFor();
  assert.equal((await seller.getAll('/me/listings')).length, 1);
});

async function signInAgain(page, { email }) {
  await page.getByText('Your draft is safe. Sign in to send it.').waitFor();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('000000');
}

test('a sign-in that ends while the form is open leads back to the form', async () => {
  const { seller, page } = await openProfile();
  await button(page, 'Post').waitFor();
  await page.context().setOffline(true);
  await fillForm(page, 2);
  await page.getByRole('img', { name: 'Photo 2 waits for a signal' }).waitFor();
  await seller.post('/auth/sign-out', {});
  await page.context().setOffline(false);

  await signInAgain(page, seller);
  assert.equal(await field(page, 'Price').inputValue(), '600');
  await page.getByTestId('photo-up').nth(1).waitFor();
  await button(page, 'Publish').click();
  await button(page, 'Mark sold').waitFor();
});

test('a draft that waits while the sign-in ends goes out after the next one', async () => {
  const { seller, page } = await openProfile();
  await fillForm(page, 1);
  await page.getByTestId('photo-up').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Publish').click();
  await page.getByText(QUEUED).waitFor();
  await seller.post('/auth/sign-out', {});
  await page.context().setOffline(false);

  await signInAgain(page, seller);
  await page.getByText('“Core XR7 9qm 2021” is now online.').waitFor();
  const again = await app.server.signUp({ email: seller.email });
  assert.equal((await again.getAll('/me/listings')).length, 1);
});
