import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_MODERATOR } from '../server/config.js';
import { say } from '../server/testing/socket.js';
import {
  appUnderTest,
  expectAccessible,
  screenshot,
  TARIFA,
} from './support/index.js';

const app = appUnderTest({ DEMO: '0' });
const button = (page, name) => page.getByRole('button', { name, exact: true });

const cardOf = (page, text) =>
  page.getByRole('article').filter({ hasText: text });
const told = (page, text) => page.getByRole('status').getByText(text).waitFor();

async function signInToConsole(page, email = DEMO_MODERATOR) {
  await page.goto(`${app.server.url}/moderation/`);
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('000000');
}

test('check 12: three reports hide a listing, and a moderator restores it', async () => {
  const owner = await app.server.signUp();
  const { id } = await owner.publish({ title: 'Kite <b>cheap</b>' });
  const status = async () => (await owner.get(`/listings/${id}`)).status;
  for (const reason of ['sold', 'other']) {
    await (
      await app.server.signUp()
    ).post(`/listings/${id}/report`, { reason });
  }
  const user = await app.server.signUp();
  const page = await app.open({ user, place: TARIFA, path: `l/${id}` });
  await button(page, 'Report this listing').click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await expectAccessible(page);
  await screenshot(page, 'report-sheet');
  await button(page, 'Send report').click();
  await page.getByText('A moderator will look at it').waitFor();
  assert.equal(await status(), 'hidden');
  await button(page, 'Back').click();
  await page.getByText('No gear here yet').waitFor();

  await owner.patch(`/listings/${id}`, { description: 'Cash on pick-up' });
  await signInToConsole(page);
  await page.getByRole('heading', { name: 'Kite <b>cheap</b>' }).waitFor();
  await cardOf(page, 'Edited since').getByText('Cash on pick-up').waitFor();
  await screenshot(page, 'console');
  await button(page, 'Restore listing').click();
  await page.getByText('No open reports.').waitFor();
  assert.equal(await status(), 'active');
});

test('a moderator clears a queue of listing, profile and message reports', async () => {
  const reporter = await app.server.signUp();
  const seller = await app.server.signUp({ displayName: 'Sam Seller' });
  const pest = await app.server.signUp({ displayName: 'Pat Pest' });
  const listing = await seller.publish({ title: 'Kite, pay upfront' });
  const thread = await pest.post('/conversations', {
    listingId: (await reporter.publish()).id,
  });
  const message = await say(app.server, pest, thread.id, {
    text: 'Rude words',
    photoKey: (await pest.upload()).key,
  });
  for (const path of [
    `listings/${listing.id}`,
    `messages/${message.id}`,
    `users/${seller.id}`,
  ]) {
    await reporter.post(`/${path}/report`, { reason: 'offensive' });
  }

  const page = await app.open({ dark: true });
  page.on('dialog', dialog => dialog.accept());
  await signInToConsole(page);
  await page.waitForFunction(
    () => [...document.images].filter(image => image.naturalWidth).length === 2,
  );
  await expectAccessible(page);

  const rude = cardOf(page, 'Rude words');
  await rude.getByLabel('Note for the log').fill('Second time');
  await button(page, 'Hide listing').click();
  await told(page, 'Listing hidden: Kite, pay upfront');
  await button(rude, 'Suspend user').click();
  await told(page, 'User suspended: Pat Pest');
  await button(page, 'Dismiss reports').click();
  await told(page, 'Reports dismissed: Sam Seller');
  await page.getByText('No open reports.').waitFor();
  await page.getByText('Reports dismissed').waitFor({ state: 'hidden' });
  assert.equal((await seller.get(`/listings/${listing.id}`)).status, 'hidden');
  assert.equal((await pest.call('GET', '/me')).status, 401);

  await page.getByRole('link', { name: 'Log', exact: true }).click();
  await cardOf(page, 'User suspended').getByText('Second time').waitFor();
  await cardOf(page, 'Listing hidden').getByText('pay upfront').waitFor();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Suspended' }).click();
  await button(rude, 'Reinstate user').click();
  await page.getByText('Nobody is suspended.').waitFor();
});

test('anyone else is turned away, and can try another address', async () => {
  const page = await app.open();
  await signInToConsole(page, 'rider@test.example');
  await page.getByText('This address is not a moderator’s.').waitFor();
  await page.getByLabel('E-mail').waitFor();
  await expectAccessible(page);
});
