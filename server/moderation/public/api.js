import { t } from './dom.js';

// Kept for this tab only, so that closing it leaves no sign-in on a shared computer.
const SESSION_KEY = 'kitegear:moderator';

const session = () => JSON.parse(sessionStorage.getItem(SESSION_KEY));

function keep({ accessToken, refreshToken }) {
  const stored = JSON.stringify({ accessToken, refreshToken });
  sessionStorage.setItem(SESSION_KEY, stored);
}

export const isSignedIn = () => Boolean(session());

async function send(path, body) {
  const response = await fetch(path, {
    ...(body && { method: 'POST', body: JSON.stringify(body) }),
    headers: {
      'content-type': 'application/json',
      ...(session() && { authorization: `Bearer ${session().accessToken}` }),
    },
  }).catch(() => {
    throw new Error(t('common.failure.offline'));
  });
  if (!response.ok) {
    const {
      code,
      message,
      fields = {},
    } = await response
      .json()
      // A proxy in front of a stopped server answers with a page of its own.
      .catch(() => ({ message: t('common.failure.offline') }));
    const error = new Error(Object.values(fields)[0] ?? message);
    throw Object.assign(error, { code });
  }
  return response;
}

/** Gets `path`, or posts `body` to it, and renews the access token if it has run out. */
export async function call(path, body) {
  try {
    return await send(path, body);
  } catch (error) {
    if (error.code !== 'unauthorized' || !isSignedIn()) {
      throw error;
    }
    const { refreshToken } = session();
    keep(await (await send('/auth/refresh', { refreshToken })).json());
    return send(path, body);
  }
}

export const read = async path => (await call(path)).json();

export async function signIn(email, code) {
  keep(await (await send('/auth/code/verify', { email, code })).json());
}

export async function signOut() {
  // The tab forgets the sign-in even if the server cannot be told.
  await call('/auth/sign-out', {}).catch(() => {});
  sessionStorage.removeItem(SESSION_KEY);
}
