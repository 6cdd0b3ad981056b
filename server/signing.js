import { createHmac, timingSafeEqual } from 'node:crypto';

/** A signature over `parts` with the server's secret. The first part names the purpose. */
export const sign = ({ secret }, ...parts) =>
  createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');

export function isSigned(ctx, signature = '', ...parts) {
  const given = Buffer.from(signature);
  const expected = Buffer.from(sign(ctx, ...parts));
  return given.length === expected.length && timingSafeEqual(given, expected);
}
