// Takes the README's picture from the real app on demo data.
import { join } from 'node:path';
import sharp from 'sharp';
import { startApp, TARIFA } from '../e2e/support/index.js';
import { DEMO_RIDER } from '../server/demo/demoPeople.js';
import { ROOT } from './programs.js';

const GAP = 20;
const PHOTOS_AND_FONTS_MS = 3000;

const app = await startApp({ DEMO: '1' });
try {
  await app.server.runJobs();
  const user = await app.server.signUp({ email: DEMO_RIDER });
  const [{ listingId }] = await user.getAll('/conversations');
  const [school] = await user.getAll('/me/follows');
  const screens = [
    {},
    { path: 'browse/kite' },
    { path: `l/${listingId}` },
    { path: `u/${school.id}`, dark: true },
  ];

  const shots = [];
  for (const screen of screens) {
    const page = await app.open({ user, place: TARIFA, ...screen });
    await page.getByText(/^€\d/).filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(PHOTOS_AND_FONTS_MS);
    shots.push(await page.screenshot());
  }
  await sharp(shots, {
    join: { across: shots.length, shim: GAP, background: '#cbd5e1' },
  })
    .png({ palette: true })
    .toFile(join(ROOT, 'docs/screens.png'));
} finally {
  await app.close();
}
