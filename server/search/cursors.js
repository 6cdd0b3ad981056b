import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { readCursor, writeCursor } from '../db/paging.js';
import { sign } from '../signing.js';

// A position is `{key, id}`. By distance, its key would give away a listing's
// exact point, so that one is encrypted.

const CIPHER = 'aes-256-ctr';

const secretOf = ctx => Buffer.from(sign(ctx, 'distance cursor'), 'base64url');

function seal(ctx, number) {
  const nonce = randomBytes(16);
  const bytes = createCipheriv(CIPHER, secretOf(ctx), nonce).update(
    Float64Array.of(number),
  );
  return Buffer.concat([nonce, bytes]).toString('base64url');
}

function unseal(ctx, text) {
  const bytes = Buffer.from(text, 'base64url');
  return createDecipheriv(CIPHER, secretOf(ctx), bytes.subarray(0, 16))
    .update(bytes.subarray(16))
    .readDoubleLE();
}

export const cursorAt = (ctx, sort, { key, id }) =>
  writeCursor(ctx, `search ${sort}`, [
    sort === 'distance' ? seal(ctx, key) : key,
    id,
  ]);

export function positionOf(ctx, sort, cursor) {
  const [key, id] = readCursor(ctx, `search ${sort}`, cursor);
  return { key: sort === 'distance' ? unseal(ctx, key) : key, id };
}
