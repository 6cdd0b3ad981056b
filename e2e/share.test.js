import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appUnderTest, expectAccessible } from './support/index.js';

const app = appUnderTest({ DEMO: '0' });

async function follow(path) {
  const page = await app.open();
  await page.goto(app.server.url + path);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Open in the browser' }).click();
  return page;
}

async function expectScreen(page, path, name) {
  await page.waitForURL(`${app.server.url}/app/${path}`);
  await page.getByRole('heading', { name }).first().waitFor();
}

test('a shared listing leads into the app, where Back and reload work', async () => {
  const ana = await app.server.signUp({ displayName: 'Ana Levante' });
  const { id, title } = await ana.publish();
  const page = await follow(`/l/${id}`);
  await expectScreen(page, `l/${id}`, title);
  await page.reload();
  await expectScreen(page, `l/${id}`, title);

  await page.getByText('Ana Levante').click();
  await expectScreen(page, `u/${ana.id}`, 'Ana Levante');
  await page.goBack();
  await expectScreen(page, `l/${id}`, title);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Map' }).waitFor();
});

test('a shared profile leads into the app, where Back and reload work', async () => {
  const ben = await app.server.signUp({ displayName: 'Ben Poniente' });
  const page = await follow(`/u/${ben.id}`);
  await expectScreen(page, `u/${ben.id}`, 'Ben Poniente');
  await page.reload();
  await expectScreen(page, `u/${ben.id}`, 'Ben Poniente');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Map' }).waitFor();
  assert.match(page.url(), /\/app\/?$/);
});
