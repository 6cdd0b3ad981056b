import { currentUserId, useSessionStore } from '../context/session';
import { clearSecret, readSecret, writeSecret } from '../device/keychain';
import { ApiError } from './ApiError';
import { send } from './http';

const FORMAT = 1;

let tokens = null;
// By user id, so that one account never waits for another's token.
const refreshing = new Map();

export const accessToken = () => tokens?.accessToken ?? null;

async function storedTokens(userId) {
  // Whatever cannot be used costs no more than signing in again.
  const stored = await readSecret()
    .then(JSON.parse)
    .catch(() => null);
  return stored?.version === FORMAT && stored.userId === userId ? stored : null;
}

function keepTokens(userId, reply) {
  tokens = {
    version: FORMAT,
    userId,
    accessToken: reply.accessToken,
    refreshToken: reply.refreshToken,
  };
  return writeSecret(JSON.stringify(tokens));
}

/** Runs once at launch, after the stores are read. */
export async function restoreSession() {
  const userId = currentUserId();
  tokens = userId && (await storedTokens(userId));
  if (!tokens) {
    await endSession();
  }
}

/** Takes the reply of any sign-in call. */
export async function startSession(reply) {
  await keepTokens(reply.user.id, reply);
  useSessionStore.setState({ user: reply.user, expired: false });
}

/** Forgets the sign-in on this device, without telling the server. */
export async function endSession({ expired = false } = {}) {
  tokens = null;
  useSessionStore.setState({ user: null, expired });
  await clearSecret();
}

export function updateUser(user) {
  if (user.id === currentUserId()) {
    useSessionStore.setState({ user });
  }
}

async function refresh() {
  const before = tokens;
  if (!before) {
    throw new ApiError({ code: 'unauthorized', status: 401 });
  }
  // Another browser tab may hold a newer token, and an old one ends the sign-in.
  const { refreshToken } = (await storedTokens(before.userId)) ?? before;
  try {
    const reply = await send({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (tokens === before) {
      await keepTokens(before.userId, reply);
    }
    return reply.accessToken;
  } catch (error) {
    const refused = ['unauthorized', 'forbidden'].includes(error.code);
    if (refused && tokens === before) {
      await endSession({ expired: true });
    }
    throw error;
  }
}

/** Renews the access token. Callers that ask at the same time share one request. */
export function freshAccessToken() {
  const userId = tokens?.userId;
  if (!refreshing.has(userId)) {
    refreshing.set(
      userId,
      refresh().finally(() => refreshing.delete(userId)),
    );
  }
  return refreshing.get(userId);
}
