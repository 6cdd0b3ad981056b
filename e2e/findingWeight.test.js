import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { appUnderTest, TARIFA } from './support/index.js';

const CARDS = 500;
const PAGE = 20;
const MOST_MOUNTED = 80;
const PERTH = { name: 'Perth', lat: -31.95, lng: 115.86 };

const app = appUnderTest({
  MAX_POSTS_PER_DAY: String(CARDS),
  MAX_ACTIVE_LISTINGS: String(CARDS),
});

// Enlarged noise compresses about as badly as a photo does.
async function photoLike() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const small = await sharp({
    create: { width: 400, height: 300, channels: 3, noise },
  })
    .png()
    .toBuffer();
  return sharp(small).resize(2048).jpeg({ quality: 80 }).toBuffer();
}

test('the first page costs at most a tenth of its uploaded photos', async t => {
  const seller = await app.server.signUp();
  const photo = await photoLike();
  for (let number = 0; number < PAGE; number += 1) {
    await seller.publish({ photos: [await seller.upload(photo)] });
  }
  // Tall enough to load every card of the page.
  const viewport = { width: 390, height: 2600 };
  const page = await app.open({ place: TARIFA, viewport });
  await page.waitForFunction(
    count =>
      [...document.images].filter(image => image.naturalWidth).length === count,
    PAGE,
  );
  const bytes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => !new URL(name).pathname.startsWith('/app/'))
      .reduce((sum, { transferSize }) => sum + transferSize, 0),
  );
  const uploaded = PAGE * photo.length;
  t.diagnostic(`${bytes} bytes against ${uploaded} uploaded`);
  assert.ok(bytes > 0 && bytes <= uploaded / 10);
});

test('the cards mounted stay bounded while 500 scroll by', async t => {
  const seller = await app.server.signUp();
  for (let number = 1; number <= CARDS; number += 1) {
    await seller.publish({ title: `Kite ${number}.`, location: PERTH });
  }
  const page = await app.open({ place: PERTH });
  const cards = page.getByTestId('listing-card');
  await cards.first().waitFor();
  await page.mouse.move(200, 500);
  let most = 0;
  while ((await cards.filter({ hasText: 'Kite 1.' }).count()) === 0) {
    await page.mouse.wheel(0, 800);
    most = Math.max(most, await cards.count());
  }
  t.diagnostic(`at most ${most} cards mounted`);
  assert.ok(most <= MOST_MOUNTED);
});
