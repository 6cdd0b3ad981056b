import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE = 120_000;

/** Options for a test that awaits an event, so that it fails and cleans up if none comes. */
export const NOT_FOREVER = { timeout: 3 * PATIENCE };

/** Waits until `look` returns something truthy, and returns that. `what` names it if it never does. */
export async function until(what, look) {
  const deadline = performance.now() + PATIENCE;
  while (performance.now() < deadline) {
    const seen = await look();
    if (seen) {
      return seen;
    }
    await sleep(50);
  }
  throw new Error(`Waited in vain for ${what}`);
}
