import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, LISTING_LIFETIME } from '../rules/limits.js';
import { appUnderTest, TARIFA } from './support/index.js';
import { addPhotos, button, choice, field } from './support/posting.js';

const app = appUnderTest({ DEMO: '0' });
const RACK = [9, 6, 7, 7, 8, 9, 10, 11, 12, 12, 13, 14];
const DAILY_LIMIT = 10;
const titleOf = size => `Duotone Evo SLS ${size} m²`;

/** Gives `effort()`: the taps and typed characters since its last call. */
async function countEffort(page) {
  await page.evaluate(() => {
    window.effort = { taps: 0, typed: 0 };
    window.addEventListener('pointerdown', () => window.effort.taps++, true);
    window.addEventListener('keypress', () => window.effort.typed++, true);
  });
  return () =>
    page.evaluate(() => {
      const { effort } = window;
      window.effort = { taps: 0, typed: 0 };
      return effort;
    });
}

test('a school posts twelve kites with few taps, and the last two follow a day later', async () => {
  const school = await app.server.signUp({ kind: 'school', homeSpot: TARIFA });
  const page = await app.open({ user: school, path: 'profile' });
  const effort = await countEffort(page);
  const opened = size =>
    page.getByRole('heading', { name: titleOf(size) }).waitFor();

  await button(page, 'Post').click();
  await addPhotos(page, 1);
  await field(page, 'Title').click();
  await page.keyboard.type('evo');
  await button(page, 'Duotone Evo SLS').click();
  await button(page, `${RACK[0]} m²`).click();
  await page.keyboard.type('650');
  await choice(page, 'Good').click();
  await button(page, 'Publish').click();
  await opened(RACK[0]);
  assert.deepEqual(await effort(), { taps: 7, typed: 6 });

  for (const [index, size] of [...RACK.entries()].slice(1)) {
    await button(page, 'Post a similar one').click();
    await addPhotos(page, 1);
    await button(page, `${size} m²`).click();
    await button(page, 'Publish').click();
    await field(page, 'Title').waitFor({ state: 'detached' });
    if (index < DAILY_LIMIT) await opened(size);
    assert.deepEqual(await effort(), { taps: 4, typed: 0 });
  }

  await button(page, 'Back').click();
  await choice(page, 'Drafts (2)').waitFor();
  await app.server.clock.advance(DAY);
  await page.reload();
  await choice(page, 'Active (12)').waitFor();
  const listings = await school.getAll('/me/listings');
  assert.deepEqual(
    listings.map(({ title, size, price }) => [title, size, price]).sort(),
    RACK.map(size => [titleOf(size), `${size} m²`, 65000]).sort(),
  );
});

test('a school edits, pauses, sells and renews from My listings', async () => {
  const school = await app.server.signUp({ kind: 'school', homeSpot: TARIFA });
  for (const size of [7, 9, 12]) await school.publish({ title: titleOf(size) });
  const page = await app.open({ user: school, path: 'profile' });
  async function act(size, action) {
    await button(page, `Actions for ${titleOf(size)}`).click();
    await page.getByRole('dialog').getByText(action, { exact: true }).click();
  }

  await act(7, 'Edit');
  await field(page, 'Price').fill('549,50');
  await button(page, 'Save changes').click();
  await button(page, 'Back').click();
  await page.getByTestId('own-listing').getByText('€549.50').waitFor();
  await act(9, 'Pause');
  await choice(page, 'Paused (1)').waitFor();
  await act(12, 'Mark sold');
  await button(page, 'Confirm sale').click();
  await choice(page, 'Sold (1)').waitFor();

  await app.server.clock.advance(LISTING_LIFETIME);
  await page.reload();
  await button(page, 'Renew all').click();
  await choice(page, 'Active (1)').waitFor();
});
