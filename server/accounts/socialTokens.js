import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { email } from '../../rules/schemas/account.js';
import { spend } from '../db/rateLimit.js';
import { invalid, Refusal } from '../refusal.js';

// Apple sends its flags as booleans or as strings.
const isTrue = claim => String(claim) === 'true';
const sha256 = text => createHash('sha256').update(text).digest('hex');

const PROVIDERS = {
  google: {
    keys: createRemoteJWKSet(
      new URL('https://www.googleapis.com/oauth2/v3/certs'),
    ),
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: ({ webClientId, iosClientId }) =>
      [webClientId, iosClientId].filter(Boolean),
    // The library takes no nonce: Android's tokens have none, and the iOS SDK checks its own.
    nonceFits: (claims, nonce, { iosClientId }) =>
      claims.nonce === nonce ||
      (!nonce && (claims.azp ?? claims.aud) === iosClientId),
    // Google checked any other address once, and it may have changed hands since.
    vouches: claims =>
      isTrue(claims.email_verified) &&
      (Boolean(claims.hd) || /@gmail\.com$/i.test(claims.email)),
  },
  apple: {
    keys: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    issuer: 'https://appleid.apple.com',
    audience: ({ clientId }) => clientId,
    nonceFits: (claims, nonce) =>
      Boolean(nonce) && claims.nonce === sha256(nonce),
    vouches: claims => isTrue(claims.email_verified),
  },
};

export const SOCIAL_PROVIDERS = Object.keys(PROVIDERS);

const refusedToken = () => invalid('token', 'settings.social.refused');

// A key set that cannot be fetched is an outage, and no fault of the token.
const orOutage =
  keys =>
  (...token) =>
    keys(...token).catch(cause => {
      throw cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys
        ? cause
        : new Refusal('unavailable', { cause });
    });

/** Refuses a token that was seen before, so a copy of a used one is worth nothing. */
async function takeOnce(ctx, token, { exp }) {
  const window = Math.ceil(exp * 1000) - ctx.clock.now();
  // One signature can be spelled in several ways; what it signs cannot.
  const signed = token.slice(0, token.lastIndexOf('.'));
  await spend(ctx, { name: 'social token', max: 1, window }, signed).catch(
    error => {
      throw error.code === 'limit' ? refusedToken() : error;
    },
  );
}

/**
 * Verifies a provider's identity token. Returns `{provider, subject, email}`, where
 * `email` is null unless the provider vouches for it. `ctx.socialKeys` can stand in
 * for the providers' published keys.
 */
export async function verifySocialToken(ctx, { provider, token, nonce }) {
  const client = ctx.config.social[provider];
  if (!client) {
    throw invalid('provider', 'settings.social.notOffered');
  }
  const { keys, issuer, audience, nonceFits, vouches } = PROVIDERS[provider];
  const { payload: claims } = await jwtVerify(
    token,
    orOutage(ctx.socialKeys?.[provider] ?? keys),
    {
      algorithms: ['RS256'],
      issuer,
      audience: audience(client),
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(ctx.clock.now()),
    },
  ).catch(error => {
    throw error instanceof errors.JOSEError ? refusedToken() : error;
  });
  if (!nonceFits(claims, nonce ?? undefined, client)) {
    throw refusedToken();
  }
  await takeOnce(ctx, token, claims);
  return {
    provider,
    subject: claims.sub,
    email: (vouches(claims) && email.safeParse(claims.email).data) || null,
  };
}
