import { test } from 'node:test';
import {
  appUnderTest,
  expectAccessible,
  screenshot,
  TARIFA,
} from './support/index.js';

const app = appUnderTest({ DEMO: '0' });
const button = (page, name) => page.getByRole('button', { name });
const bottomOf = ({ y, height }) => y + height;

test('an open Select is a named dialog', async () => {
  const page = await app.open({ place: TARIFA, path: 'filters' });
  const field = button(page, /^Sort by/);
  await field.click();
  await page.getByRole('dialog', { name: 'Sort by' }).waitFor();
  await expectAccessible(page);
  await screenshot(page, 'select-open');
});

test('a long Select is searched in a sheet', async () => {
  const page = await app.open({ path: 'settings' });
  await button(page, 'Currency: EUR').click();
  const sheet = page.getByRole('dialog', { name: 'Currency' });
  await sheet.getByLabel('Search').fill('xyz');
  await sheet.getByText('Nothing matches').waitFor();
  await sheet.getByLabel('Search').fill('br');
  await expectAccessible(page);
  await screenshot(page, 'select-sheet');
  await sheet.getByRole('radio', { name: 'BRL' }).click();
  await button(page, 'Currency: BRL').waitFor();
});

test("a toast leaves the header's buttons free, and goes by itself", async () => {
  const user = await app.server.signUp();
  const page = await app.open({ user, place: TARIFA, path: 'post' });
  const saveDraft = button(page, 'Save draft');
  await saveDraft.waitFor();
  const headerEnd = bottomOf(await button(page, 'Close').boundingBox());
  await saveDraft.click();
  await page.waitForFunction(
    end =>
      document.querySelector('[data-testid=toast] img')?.getBoundingClientRect()
        .top >= end,
    headerEnd,
  );
  await page.getByTestId('toast').waitFor({ state: 'detached' });
});

test('the focused field stays above the footer when the keyboard takes half the screen', async () => {
  const user = await app.server.signUp();
  const page = await app.open({ user, path: 'profile/edit' });
  const field = page.getByLabel('Website');
  await field.focus();
  await page.setViewportSize({ width: 390, height: 420 });
  await page.waitForFunction(() => {
    const { x, bottom } = document.activeElement.getBoundingClientRect();
    return (
      document.elementFromPoint(x + 5, bottom - 5) === document.activeElement
    );
  });
  await screenshot(page, 'field-above-keyboard');
});
