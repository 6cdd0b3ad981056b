import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appUnderTest, screenshot } from './support/index.js';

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
