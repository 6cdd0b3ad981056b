import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { travel } from '../rules/geo.js';
import { appUnderTest, expectAccessible, TARIFA } from './support/index.js';

const YEAR = new Date().getFullYear();
const away = km => ({ name: 'Up the coast', ...travel(TARIFA, km, 0) });
const kite = (brand, model, size, age, fields) => ({
  title: `${brand} ${model} ${size}`,
  brand,
  model,
  size,
  year: YEAR - age,
  ...fields,
});
const GEAR = [
  kite('Duotone', 'Evo', '9 m²', 1),
  kite('North', 'Reach', '10 m²', 5, { location: away(40), price: 45000 }),
  kite('Duotone', 'Neo', '9 m²', 8, { condition: 'fair', price: 25000 }),
  kite('Duotone', 'Evo', '12 m²', 2),
  kite('Core', 'XR', '7 m²', 3),
  kite('Ozone', 'Edge', '15 m²', 1, { location: away(80) }),
  { category: 'board', title: 'Twin tip 138', size: '138 x 41' },
];

const button = (page, name) => page.getByRole('button', { name });
const chip = (page, name) => page.getByRole('checkbox', { name });
const cards = scope =>
  scope.getByTestId('listing-card').filter({ visible: true });

async function expectKites(page, count) {
  const name = count === 1 ? '1 kite' : `${count} kites`;
  await page.getByRole('heading', { name, exact: true }).waitFor();
  await cards(page).nth(count).waitFor({ state: 'detached' });
  await cards(page)
    .nth(count - 1)
    .waitFor();
}

describe('browsing by category', () => {
  const app = appUnderTest({ DEMO: '0' });
  const open = (path, options) => app.open({ place: TARIFA, path, ...options });
  let listings;
  before(async () => {
    const seller = await app.server.signUp();
    listings = [];
    for (const fields of GEAR) {
      listings.push(await seller.publish(fields));
    }
  });

  test('sizes have a decimal comma in German', async () => {
    const page = await open('browse/wing', { locale: 'de-DE' });
    assert.match(await chip(page, /^4–4/).innerText(), /^4–4,9/);
  });

  test('three taps find a recent 9 to 10 m kite within 50 km', async () => {
    const page = await open('');
    await button(page, 'Browse').click();
    await button(page, /^Kites 5 listings/).waitFor();
    await expectAccessible(page);
    await button(page, '9–10 m² (3)').click();
    await chip(page, `${YEAR - 5}+ (2)`).click();

    await expectKites(page, 2);
    await cards(page).filter({ hasText: 'Duotone Evo 9' }).waitFor();
    await cards(page)
      .filter({ hasText: /North Reach 10.*40 km/ })
      .waitFor();
    await expectAccessible(page);
  });

  test('each count is what a tap shows, or adds', async () => {
    const page = await open('browse/kite', { dark: true });
    await expectKites(page, 5);
    for (const [name, shown] of [
      ['9–10 (3)', 3],
      ['11–12 (+1)', 4],
      ['Duotone (3)', 3],
      ['Evo (2)', 2],
      [`${YEAR - 1}+ (1)`, 1],
      [`${YEAR - 2}+ (2)`, 2],
    ]) {
      await chip(page, name).click();
      await expectKites(page, shown);
    }
    await expectAccessible(page);

    await chip(page, 'Duotone').click();
    await chip(page, 'Evo').waitFor({ state: 'detached' });
  });

  test('a page opens with two rows of chips, and a choice brings a third', async () => {
    const page = await open('browse/board');
    const row = name => page.getByRole('group', { name, exact: true });
    await row('Type').waitFor();
    await chip(page, '135–139 (1)').waitFor();
    assert.equal(await row('Year').count(), 0);
    await chip(page, '135–139 (1)').click();
    await row('Year').waitFor();
  });

  test('Browse says when it could not count, and tries again', async () => {
    const page = await open('');
    await page.route('**/listings/facets?*', route =>
      route.fulfill({ status: 503 }),
    );
    await button(page, 'Browse').click();
    await page.getByText('The gear could not be counted.').waitFor();
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await button(page, /^Kites 5 listings/).waitFor();
  });

  test('on a small phone the count and its buttons share one line', async () => {
    const page = await open('browse/kite', {
      viewport: { width: 320, height: 640 },
    });
    const count = await page
      .getByRole('heading', { name: '5 kites' })
      .boundingBox();
    const filters = await button(page, 'Filters').boundingBox();
    assert.ok(filters.y < count.y);
    await expectAccessible(page);
  });

  test('a dead end offers a wider radius, one filter fewer and a Wanted listing', async () => {
    const page = await open('browse/kite');
    await chip(page, '13+ (0)').click();
    await button(page, 'Widen to 100 km · 1 listing').waitFor();
    await button(page, 'Post a Wanted listing').waitFor();
    await button(page, 'Without “13+ m²” · 5 kites').click();
    await expectKites(page, 5);
  });

  test('another category under Filters drops the old size and keeps the rest in sight', async () => {
    const page = await open('browse/kite');
    await chip(page, '9–10 (3)').click();
    await button(page, /^Filters/).click();
    await chip(page, 'Good (2)').click();
    await page.getByRole('radio', { name: 'Boards' }).click();
    await button(page, 'Apply · 1 board').click();

    await page.getByRole('heading', { name: 'Boards', exact: true }).waitFor();
    await cards(page).filter({ hasText: 'Twin tip 138' }).waitFor();
    await button(page, 'Remove Good').waitFor();
    assert.match(page.url(), /browse\/board/);
  });

  test('a listing shows gear of its size, then of its brand, at the viewer’s distance', async () => {
    const page = await open(`l/${listings[0].id}`, { place: away(40) });
    const similar = cards(
      page.getByRole('group', { name: 'Similar gear nearby' }),
    );
    await similar.nth(2).waitFor();
    const texts = await similar.allTextContents();
    assert.equal(texts.length, 3);
    assert.match(texts[0], /Neo 9.*40 km/);
    assert.match(texts[1], /Reach 10.*<1 km/);
    assert.match(texts[2], /Evo 12/);
  });
});
