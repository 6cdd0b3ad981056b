import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORIES } from '../rules/gear/catalogue.js';
import { LISTING_LIFETIME } from '../rules/limits.js';
import { LOCALES } from '../rules/locales/index.js';
import { say } from '../server/testing/socket.js';
import {
  appUnderTest,
  drawPhoto,
  expectAccessible,
  screenshot,
  TARIFA,
} from './support/index.js';
import { button, choice, field } from './support/posting.js';

const app = appUnderTest({ DEMO: '0' });
const { post, gear, common } = LOCALES.de;
const LONG_TITLE =
  'Duotone Rebel SLS 2023 mit Click Bar, Hochdruckpumpe und Reisetasche, neuwertig!';
const LOOKS = [
  { width: 320, dark: true },
  { width: 390, dark: false },
  { width: 820, dark: false },
];

/** The app in German, and `check(name)`, which holds the screen to axe and to its width. */
async function open({ width, dark }, user, path) {
  const viewport = { width, height: 844 };
  const page = await app.open({ user, path, dark, viewport, locale: 'de-DE' });
  async function check(name) {
    await expectAccessible(page);
    await screenshot(page, `posting-${width}-${name}`);
    assert.equal(
      await page.evaluate(() => document.documentElement.scrollWidth),
      width,
    );
  }
  return { page, check };
}

async function sellerWithEveryState() {
  const seller = await app.server.signUp({ homeSpot: TARIFA });
  const publish = fields => seller.publish({ title: LONG_TITLE, ...fields });
  await publish();
  await app.server.clock.advance(LISTING_LIFETIME);
  for (const status of ['paused', 'sold']) {
    await seller.patch(`/listings/${(await publish()).id}`, { status });
  }
  const reported = await publish();
  await publish({ type: 'wanted', category: 'foil', price: 125050 });
  const active = await publish();
  for (const displayName of [
    'Ana',
    'Ben',
    'Kiteschule Sankt Peter-Ording Nordstrand',
  ]) {
    const other = await app.server.signUp({ displayName });
    await other.post(`/listings/${reported.id}/report`, { reason: 'scam' });
    const { id } = await other.post('/conversations', { listingId: active.id });
    await say(app.server, other, id, 'Noch da?');
  }
  return seller;
}

for (const look of LOOKS) {
  test(`the form is accessible and fits ${look.width} px`, async () => {
    const seller = await app.server.signUp({ homeSpot: TARIFA });
    const { page, check } = await open(look, seller, 'post');
    await button(page, post.form.publish).click();
    await page.getByText(post.problem.title).waitFor();
    await check('errors');

    const choosing = page.waitForEvent('filechooser');
    await page.route('**/media', route => route.fulfill({ status: 503 }), {
      times: 1,
    });
    await button(page, post.photos.library).click();
    const photo = {
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      buffer: await drawPhoto(),
    };
    await (await choosing).setFiles(Array(5).fill(photo));
    await page.getByTestId('photo-up').nth(3).waitFor();
    await field(page, post.form.listingTitle).fill(LONG_TITLE);
    await check('filled');

    for (const category of look.width === 320 ? CATEGORIES : ['kite']) {
      await choice(page, gear.category[category]).click();
      await field(page, post.form.description).scrollIntoViewIfNeeded();
      await check(category);
    }
    await choice(page, gear.type.wanted).click();
    await page.getByText(post.form.radiusHint).scrollIntoViewIfNeeded();
    await check('wanted');
    await button(page, post.draft.drop).click();
    await page.getByText(post.draft.dropQuestion).waitFor();
    await check('discard');
  });

  test(`My listings and its sheets are accessible and fit ${look.width} px`, async () => {
    const { page, check } = await open(
      look,
      await sellerWithEveryState(),
      'profile',
    );
    const openTab = name =>
      page.getByRole('radio', { name: post.mine.tab[name] }).click();
    await openTab('draft');
    await page.getByText(post.mine.empty.draft.title).waitFor();
    await check('no-drafts');
    for (const status of ['paused', 'sold', 'expired', 'hidden']) {
      await openTab(status);
      await page
        .getByTestId('own-listing')
        .getByText(common.status[status])
        .waitFor();
      await check(status);
    }

    await openTab('active');
    await page.getByTestId('own-listing').nth(1).waitFor();
    await page
      .getByTestId('own-listing')
      .first()
      .getByRole('button')
      .last()
      .click();
    await check('actions');
    await page.getByRole('dialog').getByText(post.owner.markSold).click();
    await choice(page, 'Ana').click();
    await check('mark-sold');
    await button(page, common.close).click();

    await page.getByTestId('own-listing').first().getByText(LONG_TITLE).click();
    await button(page, post.owner.similar).waitFor();
    await check('owner-bar');
    await button(page, post.owner.edit).click();
    await field(page, gear.field.price).fill('500');
    await page.context().setOffline(true);
    await page.getByText(post.form.offline).waitFor();
    await check('edit-offline');
    await button(page, post.form.saveChanges).click();
    await button(page, common.back).click();
    await openTab('draft');
    await page.getByText(post.draft.editWaits).waitFor();
    await check('drafts');
  });
}
