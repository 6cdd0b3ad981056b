import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../rules/limits.js';
import { appUnderTest, expectAccessible, screenshot } from './support/index.js';

const app = appUnderTest({ DEMO: '0' });

test('no event or identifier exists until the user agrees in Settings', async () => {
  const user = await app.server.signUp();
  const page = await app.open({ user, path: 'settings' });
  const toggle = page.getByRole('switch', { name: 'Share usage data' });
  await toggle.waitFor();
  await screenshot(page, 'settings');
  const stored = await page.evaluate(() => localStorage['kitegear:usage']);
  assert.equal(JSON.parse(stored).state.installId, null);
  const events = app.server.ctx.db.selectFrom('usage_events').selectAll();
  assert.deepEqual(await events.execute(), []);

  await toggle.click();
  const sent = page.waitForResponse('**/usage');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  assert.equal((await sent).status(), 204);
});

test('the question comes a day after first use, and a no sends nothing', async () => {
  const page = await app.open({ path: 'settings' });
  const sent = [];
  page.on('request', request => sent.push(new URL(request.url()).pathname));
  await page.getByRole('switch', { name: 'Share usage data' }).waitFor();
  await page.clock.setSystemTime(Date.now() + 2 * DAY);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByText('Help improve Kite Gear?').waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'No thanks' }).click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.waitForURL(/messages/);
  assert.ok(!sent.includes('/usage'));
});
