import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unsubscribeUrl } from '../server/accounts/notificationMail.js';
import {
  appUnderTest,
  expectAccessible,
  screenshot,
  TARIFA,
} from './support/index.js';

const app = appUnderTest({
  DEMO: '0',
  TERMS_URL: 'https://operator.example/terms',
  PRIVACY_URL: 'https://operator.example/privacy',
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const answer = (page, name) =>
  button(page.getByTestId('confirm-dialog'), name).click();
const profileSaved = page =>
  page.waitForResponse(reply => reply.request().method() === 'PATCH');

test('miles and the display currency show in the feed, also after a reload', async () => {
  const seller = await app.server.signUp();
  await seller.publish({ location: { ...TARIFA, lat: TARIFA.lat + 0.2 } });
  const page = await app.open({ place: TARIFA, path: 'settings' });
  await choose(page, 'Miles');
  await button(page, 'Currency: EUR').click();
  await page.getByText('GBP', { exact: true }).click();
  await button(page, 'Back').click();

  async function expectMilesAndPounds() {
    const card = page.getByTestId('listing-card');
    await card.getByText(/\b1\d\smi\b/).waitFor();
    await card.getByText(/≈\s£\d+/).waitFor();
    await page.getByRole('button', { name: /Tarifa\s· \d+\smi/ }).waitFor();
  }
  await expectMilesAndPounds();
  await page.reload();
  await expectMilesAndPounds();
});

test('the chosen appearance overrides the system’s', async () => {
  const user = await app.server.signUp();
  const page = await app.open({ user, path: 'settings' });
  const row = await page.getByText('Unread messages').elementHandle();
  const textTurns = light =>
    page.waitForFunction(
      ([text, wanted]) => {
        const [red] = globalThis.getComputedStyle(text).color.match(/\d+/);
        return red > 128 === wanted;
      },
      [row, light],
    );
  await textTurns(false);
  await choose(page, 'Dark');
  await textTurns(true);
  await expectAccessible(page);
  await screenshot(page, 'settings-dark');
  await choose(page, 'System');
  await textTurns(false);
});

test('a mail switch reaches the server and leaves the others alone', async () => {
  const user = await app.server.signUp();
  const page = await app.open({ user, path: 'settings' });
  const name = 'Unread messages';
  await Promise.all([
    profileSaved(page),
    page.getByRole('switch', { name, checked: true }).click(),
  ]);
  assert.deepEqual((await user.get('/me')).notifications, {
    ...user.user.notifications,
    messages: false,
  });
  await page.getByRole('switch', { name, checked: false }).waitFor();
});

test('signing out asks first and outlasts a reload', async () => {
  const user = await app.server.signUp();
  const page = await app.open({ user, path: 'settings' });
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await page.getByRole('tab', { name: 'Map' }).waitFor();
  await page.goto(`${app.server.url}/app/settings`);
  await button(page, 'Sign in').waitFor();
});

test('deleting the account asks first, and clears the server and the device', async () => {
  const user = await app.server.signUp();
  const profileStatus = async () =>
    (await app.server.visitor.call('GET', `/users/${user.id}`)).status;
  const page = await app.open({ user, path: 'settings' });
  const key = `kitegear:account:${user.id}:note`;
  await page.evaluate(name => localStorage.setItem(name, '{}'), key);

  await button(page, 'Delete account').click();
  await answer(page, 'Cancel');
  assert.equal(await profileStatus(), 200);

  await button(page, 'Delete account').click();
  await answer(page, 'Delete for good');
  await page.getByText('Your account is deleted.').waitFor();
  assert.equal(await profileStatus(), 404);
  assert.equal(await page.evaluate(name => name in localStorage, key), false);
});

test('the first-run step links to the operator’s pages', async () => {
  const page = await app.open({ path: 'sign-in' });
  await page.getByRole('textbox', { name: 'E-mail' }).fill('new@test.example');
  await button(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('000000');
  await page.evaluate(() => {
    globalThis.opened = [];
    globalThis.open = url => globalThis.opened.push(url);
  });
  await page.getByRole('link', { name: 'Terms of use' }).click();
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  assert.deepEqual(await page.evaluate(() => globalThis.opened), [
    'https://operator.example/terms',
    'https://operator.example/privacy',
  ]);
});

test('a German device shows German, and has e-mails written in it', async () => {
  const user = await app.server.signUp();
  assert.equal(user.user.language, 'en');
  const page = await app.open({ user, path: 'settings', locale: 'de-DE' });
  await page.getByRole('heading', { name: 'Einstellungen' }).waitFor();
  await page.waitForFunction(
    () =>
      JSON.parse(localStorage['kitegear:session']).state.user.language === 'de',
  );
  assert.equal((await user.get('/me')).language, 'de');
});

test('an e-mail’s unsubscribe link turns its switch off', async () => {
  const user = await app.server.signUp();
  const page = await app.open();
  await page.goto(unsubscribeUrl(app.server.ctx, user.id, ['messages']));
  await expectAccessible(page);
  await button(page, 'Unsubscribe').click();
  await page.getByText('You are unsubscribed').waitFor();
  assert.equal((await user.get('/me')).notifications.messages, false);
});

test('Settings credits the public data', async () => {
  const page = await app.open({ path: 'settings' });
  await page.getByRole('link', { name: 'GeoNames' }).waitFor();
  await page.getByRole('link', { name: 'Natural Earth' }).waitFor();
});
