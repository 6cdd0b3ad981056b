// Local keys in place of Google's and Apple's.
import { randomUUID } from 'node:crypto';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

const providersKeys = await generateKeyPair('RS256');
const published = createLocalJWKSet({
  keys: [await exportJWK(providersKeys.publicKey)],
});

/** Has a test server check these tokens as it checks real ones in production. */
export function trustTestTokens({ ctx }) {
  ctx.socialKeys = { google: published, apple: published };
  ctx.config.limitsRates = true;
}

/** A new person's token that lasts an hour, with `claims` laid over it. */
export const socialToken = (claims, keys = providersKeys) =>
  new SignJWT({
    jti: randomUUID(),
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 3600,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(keys.privateKey);
