import { currentUserId } from '../context/session';
import { send } from './http';
import { accessToken, freshAccessToken } from './session';

const sendWith = (token, request) =>
  send({
    ...request,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...request.headers,
    },
  });

async function sendSignedIn(request) {
  const sender = currentUserId();
  const token = accessToken();
  try {
    return await sendWith(token, request);
  } catch (error) {
    if (error.status !== 401 || !token || currentUserId() !== sender) {
      throw error;
    }
    // Another request may have renewed the token while this one was under way.
    const renewed =
      accessToken() === token ? await freshAccessToken() : accessToken();
    if (currentUserId() !== sender) {
      throw error;
    }
    return sendWith(renewed, request);
  }
}

const withBody =
  method =>
  (url, data = {}, options = {}) =>
    sendSignedIn({ method, url, data, ...options });

/** Each call gives the reply's body or throws an ApiError. `options` are axios's. */
export const api = {
  get: (url, params, options) => sendSignedIn({ url, params, ...options }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  delete: withBody('delete'),
};
