import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { travel } from '../rules/geo.js';
import { appUnderTest, expectAccessible, TARIFA } from './support/index.js';

const away = km => ({ name: 'Up the coast', ...travel(TARIFA, km, 0) });
const GEAR = [
  { title: 'Duotone Evo 9m', price: 90000, location: away(5) },
  { title: 'Duotone Evo 12m', price: 40000, location: away(30) },
  { title: 'Duotone Evo 7m', price: 65000, location: away(15) },
  { title: 'North Reach 10m', price: 125000 },
];

const button = (page, name) => page.getByRole('button', { name });
const field = page => page.getByRole('textbox', { name: 'Search gear' });

async function expectTitles(page, titles) {
  const cards = page.getByTestId('listing-card').filter({ visible: true });
  for (const [index, title] of titles.entries()) {
    await cards.nth(index).filter({ hasText: title }).waitFor();
  }
  await cards.nth(titles.length).waitFor({ state: 'detached' });
}

async function searchFor(page, words) {
  await field(page).fill(words);
  await field(page).press('Enter');
}

describe('search', () => {
  const app = appUnderTest({ DEMO: '0' });
  const open = options =>
    app.open({ place: TARIFA, path: 'search', ...options });
  before(async () => {
    const seller = await app.server.signUp();
    for (const fields of GEAR) {
      await seller.publish(fields);
    }
  });

  test('a suggestion is searched for, and sorted three ways', async () => {
    const page = await open();
    await field(page).fill('duotone e');
    await expectAccessible(page);
    await button(page, 'Duotone Evo Kite').click();
    await expectTitles(page, ['7m', '12m', '9m']);
    for (const [sort, titles] of [
      ['Cheapest', ['12m', '7m', '9m']],
      ['Nearest', ['9m', '7m', '12m']],
    ]) {
      await button(page, /^Sort by/).click();
      await button(page, sort).click();
      await expectTitles(page, titles);
    }
  });

  test('a place among the words leads there, to close sizes and to Message', async () => {
    const seller = await app.server.signUp();
    const location = { name: 'Cumbuco', lat: -3.63, lng: -38.73 };
    await seller.publish({ title: 'Core XR 10m', size: '10', location });
    const page = await open({ place: undefined });
    await field(page).fill('cumbuco');
    await button(
      page,
      'Gear near Cumbuco, Brazil · 50 km · 1 listing',
    ).waitFor();

    await searchFor(page, '9 qm Kite in Brazil');
    await button(page, '“9 qm Kite” near Cumbuco').click();
    await page.getByText('No match within 250 km of Cumbuco.').waitFor();
    await expectAccessible(page);
    await button(page, 'Similar sizes · 1 kite').click();
    await button(page, 'Remove 9–10 m²').waitFor();
    await page.getByTestId('listing-card').filter({ visible: true }).click();
    await button(page, 'Message').waitFor();
  });

  test('a named place that has the gear is offered, not called no match', async () => {
    const seller = await app.server.signUp();
    const location = { name: 'Dakhla', lat: 23.71, lng: -15.93 };
    await seller.publish({ title: 'Core XR 8m', size: '8', location });
    const page = await open({ place: undefined });
    await searchFor(page, '8m kite dakhla');
    await page.getByRole('heading', { name: 'Looking near Dakhla?' }).waitFor();
    assert.equal(await page.getByText('No match').count(), 0);
    await button(page, '“8m kite” near Dakhla').click();
    await expectTitles(page, ['Core XR 8m']);
  });

  test('without a place there is no sort by distance', async () => {
    const page = await open({ place: undefined });
    await button(page, /^Sort by/).click();
    await button(page, 'Cheapest').waitFor();
    assert.equal(await button(page, 'Nearest').count(), 0);
  });

  test('filters count before they apply, and then show as pills', async () => {
    const page = await open();
    await button(page, 'Filters').click();
    await page.getByLabel('Lowest price').fill('1.000,00');
    await page.getByLabel('Highest price').fill('500');
    await page
      .getByRole('alert')
      .getByText(/lower limit/)
      .waitFor();
    assert.ok(await button(page, 'Apply').isDisabled());
    await expectAccessible(page);

    await page.getByLabel('Lowest price').fill('400');
    await page.getByLabel('Highest price').fill('1.000');
    await button(page, 'Apply · 3 listings').waitFor();
    await button(page, 'Radius: 50 km').click();
    await page.getByText('25 km', { exact: true }).click();
    await button(page, 'Apply · 2 listings').click();
    await expectTitles(page, ['7m', '9m']);

    await button(page, 'Remove €400 – €1,000').click();
    await expectTitles(page, ['Reach', '7m', '9m']);
  });

  test('the last ten searches come back with their filters', async () => {
    const page = await open();
    for (let size = 1; size <= 10; size += 1) {
      await searchFor(page, `wing ${size}`);
    }
    await searchFor(page, 'evo');
    await button(page, 'Filters').click();
    await page.getByLabel('Highest price').fill('500');
    await button(page, 'Apply · 1 listing').click();
    await button(page, 'Remove Up to €500').waitFor();

    await page.reload();
    await button(page, 'Show all 10').click();
    await button(page, /wing 2/).waitFor();
    assert.equal(await page.getByText('wing 1', { exact: true }).count(), 0);
    await expectAccessible(page);
    await button(page, /evo Up to €500/).click();
    await expectTitles(page, ['12m']);
    assert.equal(await field(page).inputValue(), 'evo');
  });
});
