import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../rules/limits.js';

const LIFETIME = 60 * MINUTE;

/** Short-lived tokens that name a session. */
export function createAccessTokens(secret, clock) {
  const key = new TextEncoder().encode(secret);
  // Checking a signature costs as much as a search, and a client repeats its token.
  const verified = new LRUCache({ max: 20_000 });

  async function verify(token) {
    const { payload } = await jwtVerify(token, key, {
      algorithms: ['HS256'],
      currentDate: new Date(clock.now()),
    });
    verified.set(token, payload);
    return payload;
  }

  return {
    issue: sessionId =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock.now() + LIFETIME))
        .sign(key),

    async sessionIdOf(token) {
      const claims =
        verified.get(token) ?? (await verify(token).catch(() => null));
      return claims && claims.exp * 1000 > clock.now() ? claims.sid : null;
    },
  };
}
