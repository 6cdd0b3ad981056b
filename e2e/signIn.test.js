import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appUnderTest, expectAccessible, screenshot } from './support/index.js';

const app = appUnderTest();

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
}

const enterCode = (page, code) => page.getByLabel('Six-digit code').fill(code);

for (const look of ['light', 'dark']) {
  test(`a visitor who taps Post signs up and lands on the form (${look})`, async () => {
    const page = await app.open({ dark: look === 'dark' });
    await button(page, 'Post').click();
    await askForCode(page, 'ana@nowhere');
    await page.getByRole('alert').waitFor();
    await expectAccessible(page);
    await screenshot(page, `sign-in-${look}`);

    await askForCode(page, ` Ana.${look}@Test.example `);
    await enterCode(page, '123456');
    await page.getByText('That code is not right').waitFor();
    assert.ok(
      await page.getByRole('button', { name: /New code in/ }).isDisabled(),
    );
    await expectAccessible(page);
    await screenshot(page, `sign-in-code-${look}`);

    await enterCode(page, '000 000');
    await page.getByLabel('Display name').fill('Ana');
    await expectAccessible(page);
    await screenshot(page, `first-run-${look}`);
    await button(page, 'Continue').click();
    await page.waitForURL(/\/app\/post/);

    const ana = await app.server.signUp({ email: `ana.${look}@test.example` });
    assert.equal(ana.user.displayName, 'Ana');
  });
}

test('address and code are typed without a tap on their fields', async () => {
  const page = await app.open();
  await button(page, 'Post').click();
  await button(page, 'Send code').waitFor();
  await page.keyboard.type('keys@test.example\n');
  await page.getByText('we sent to keys@test.example').waitFor();
  await page.keyboard.type('000000');
  await page.getByLabel('Display name').waitFor();
});

test('an unreachable server offers a retry and keeps the address', async () => {
  const page = await app.open({ path: 'sign-in' });
  await page.route('**/auth/code/request', route => route.abort(), {
    times: 1,
  });
  await askForCode(page, 'ben@test.example');
  await page.getByRole('alert').getByText('cannot be reached').waitFor();
  await button(page, 'Try again').click();
  await page.getByText('we sent to ben@test.example').waitFor();
});

test('a sign-in outlasts a reload and an expired access token', async () => {
  const page = await app.open({ user: await app.server.signUp() });
  await button(page, 'Post').waitFor();
  app.server.clock.advance(24 * 60 * 60_000);
  await Promise.all([
    page.waitForResponse(
      reply => reply.url().endsWith('/auth/refresh') && reply.ok(),
    ),
    page.reload(),
  ]);
  await button(page, 'Post').click();
  await page.waitForURL(/\/app\/post/);
});

test("the browser's Back and reload follow the screens", async () => {
  const page = await app.open();
  const selectedTab = name =>
    page.getByRole('tab', { name, selected: true }).waitFor();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.waitForURL(/\/app\/messages/);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.waitForURL(/\/app\/profile/);
  await page.goBack();
  await selectedTab('Messages');
  await page.reload();
  await selectedTab('Messages');
});

test('checking a form keeps to the page’s security policy', async () => {
  const page = await app.open({ path: 'sign-in' });
  await page.addInitScript(() => {
    globalThis.violations = [];
    globalThis.addEventListener('securitypolicyviolation', event =>
      globalThis.violations.push(event.violatedDirective),
    );
  });
  await page.reload();
  // Left to itself, zod tries to compile a schema at its third use.
  for (const email of ['a', 'b', 'c', 'cleo@test.example']) {
    await askForCode(page, email);
  }
  await page.getByLabel('Six-digit code').waitFor();
  assert.deepEqual(await page.evaluate(() => globalThis.violations), []);
});
