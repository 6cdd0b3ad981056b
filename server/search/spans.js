import { setImmediate } from 'node:timers/promises';
import { DAY, LISTING_LIFETIME } from '../../rules/limits.js';

const BATCH_SIZE = 10_000;

/**
 * Calls `read` with a selection narrowed to one span of time after the other, going
 * back from `before` or from now. It returns the factor by which the time covered
 * so far should grow, or 0 to stop.
 */
export async function readSpans(ctx, selection, { before, firstSpan }, read) {
  const start = before ?? ctx.clock.now();
  let until = before ?? Number.MAX_SAFE_INTEGER;
  let span = selection.lead && !selection.lead.isCommon ? Infinity : firstSpan;
  while (until > 0 && span > 0) {
    const since = span < LISTING_LIFETIME ? Math.round(start - span) : 0;
    span *= await read({ ...selection, span: { since, until } });
    until = since - 1;
  }
}

/**
 * Reads all of an area in spans of about BATCH_SIZE listings, which bounds the memory
 * and lets other requests in between. `read` returns how many listings it found.
 */
export function readBatches(ctx, selection, { km }, read) {
  const firstSpan = Math.max(DAY, (1200 * DAY) / km);
  let found = 0;
  return readSpans(ctx, selection, { firstSpan }, async span => {
    found += await read(span);
    await setImmediate();
    return 1 + BATCH_SIZE / (found + 1);
  });
}
