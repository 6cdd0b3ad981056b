import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_MODERATOR } from '../server/config.js';
import { appUnderTest, screenshot, TARIFA } from './support/index.js';

const app = appUnderTest({ DEMO: '0' });
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('check 12: three reports hide a listing, and a moderator restores it', async () => {
  const owner = await app.server.signUp();
  const { id } = await owner.publish({ title: 'Kite <b>cheap</b>' });
  const status = async () => (await owner.get(`/listings/${id}`)).status;
  for (const reason of ['sold', 'other']) {
    await (
      await app.server.signUp()
    ).post(`/listings/${id}/report`, { reason });
  }
  const user = await app.server.signUp();
  const page = await app.open({ user, place: TARIFA, path: `l/${id}` });
  await button(page, 'Report this listing').click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await screenshot(page, 'report-sheet');
  await button(page, 'Send report').click();
  await page.getByText('A moderator will look at it').waitFor();
  assert.equal(await status(), 'hidden');
  await button(page, 'Back').click();
  await page.getByText('No gear here yet').waitFor();

  await page.goto(`${app.server.url}/moderation/`);
  await page.getByLabel('E-mail').fill(DEMO_MODERATOR);
  await button(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('000000');
  await button(page, 'Confirm code').click();
  await page.getByRole('heading', { name: 'Kite <b>cheap</b>' }).waitFor();
  await screenshot(page, 'console');
  await button(page, 'Restore listing').click();
  await page.getByText('Nothing here.').waitFor();
  assert.equal(await status(), 'active');
});
