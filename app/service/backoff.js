const FIRST_WAIT_MS = 400;
const LONGEST_WAIT_MS = 30_000;

/** How long to wait after `failures` in a row. Jittered, so phones do not all return at once. */
export const backoff = failures =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)) *
  (0.5 + Math.random() / 2);
