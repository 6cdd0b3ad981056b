import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  appUnderTest,
  expectAccessible,
  screenshot,
  TARIFA,
} from './support/index.js';

const app = appUnderTest();

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

test('a Wanted listing leads to a match, a chat, a sale and a rating', async () => {
  const ana = await app.server.signUp({ displayName: 'Ana Levante' });
  const ben = await app.server.signUp({ displayName: 'Ben Poniente' });
  const wanted = await ben.publish({
    type: 'wanted',
    title: 'Freeride kite for summer',
    price: 70000,
  });
  const buyer = await app.open({
    user: ben,
    place: TARIFA,
    path: `l/${wanted.id}`,
  });
  await shown(buyer, 'Nothing fits yet.');

  const offer = await ana.publish({ title: 'Duotone Evo in good shape' });
  await app.server.runJobs();
  const seller = await app.open({
    user: ana,
    place: TARIFA,
    path: `l/${offer.id}`,
    dark: true,
  });
  await shown(seller, '1 rider nearby wants this');
  await button(seller, 'Message Ben Poniente').waitFor();
  await expectAccessible(seller);
  await screenshot(seller, 'matches-seller');

  await buyer
    .getByRole('group', { name: 'Gear that fits' })
    .getByText(offer.title)
    .waitFor();
  await screenshot(buyer, 'matches-wanted');
  await button(buyer, 'Back').click();
  await buyer.getByRole('tab', { name: /Profile/ }).click();
  await shown(buyer, '1 new match');
  await screenshot(buyer, 'matches-profile');
  const markedSeen = buyer.waitForResponse(
    response =>
      response.url().endsWith('/me/matches/seen') &&
      response.request().method() === 'POST',
  );
  await buyer.getByRole('button', { name: /1 new match/ }).click();
  await markedSeen;
  await shown(buyer, `New · Fits “${wanted.title}”`);
  assert.deepEqual(await ben.get('/me/matches/unseen'), { total: 0 });
  await expectAccessible(buyer);
  await screenshot(buyer, 'matches');

  await buyer.getByRole('button', { name: /New · Fits/ }).click();
  await button(buyer, 'Message').click();
  await button(buyer, 'Still available?').click();
  await buyer.getByRole('img', { name: 'Sent', exact: true }).waitFor();

  // A fresh page has no message banner over it.
  await seller.reload();
  await button(seller, 'Mark sold').click();
  await seller.getByRole('radio', { name: 'Ben Poniente' }).click();
  await button(seller, 'Confirm sale').click();
  await shown(seller, 'Marked as sold.');

  await buyer.reload();
  await button(buyer, 'Rate').click();
  await buyer.getByRole('radio', { name: '5 stars' }).click();
  await button(buyer, 'Send rating').click();
  await button(buyer, 'Send rating').waitFor({ state: 'hidden' });
  const ratings = await ben.getAll(`/users/${offer.ownerId}/ratings`);
  assert.deepEqual(
    ratings.map(rating => rating.stars),
    [5],
  );
});

test('Matches asks a visitor to sign in, and offers a retry and then a Wanted listing', async () => {
  const visitor = await app.open({ path: 'matches' });
  await button(visitor, 'Sign in').waitFor();
  await expectAccessible(visitor);

  const page = await app.open({
    user: await app.server.signUp(),
    path: 'matches',
  });
  await shown(page, 'No matches yet');
  await expectAccessible(page);
  await page.route('**/me/matches', route => route.fulfill({ status: 503 }));
  await page.reload();
  await shown(page, 'That did not load');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await button(page, 'Post a Wanted listing').click();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
});
