import assert from 'node:assert/strict';
import { join } from 'node:path';
import axe from 'axe-core';

const OUTPUT =
  process.env.SCREENSHOT_DIR ?? join(import.meta.dirname, '../output');

/** Saves a picture of the page, and gives its path. */
export async function screenshot(page, name) {
  const path = join(OUTPUT, `${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
  return path;
}

/** Fails on any serious or critical violation that axe finds. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(async () => {
    // A sheet that is still fading in has the wrong contrast.
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
    return window.axe.run({ resultTypes: ['violations'] });
  });
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
      ),
    );
  assert.deepEqual(serious, []);
}
