import { serverUrl } from '../config/settings';
import { openSocket } from '../device/socket';
import { api } from './api';
import { ApiError } from './ApiError';
import { backoff } from './backoff';
import { accessToken } from './session';

const QUIET_MS = 25_000;
const ANSWER_WITHIN_MS = 12_000;

/**
 * Keeps one socket open until `stop`. `onOpen` runs after every connect, as events
 * may have been missed; `onEvent(event, data)` gets all that answers no request.
 */
export function keepSocket({ onOpen, onEvent }) {
  const unanswered = new Map();
  let state = 'waiting';
  let socket = null;
  let failures = 0;
  // The next connect, ping or deadline: only one is ever due.
  let timer;

  function schedule(action, ms) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function drop() {
    clearTimeout(timer);
    if (socket) {
      // A dead link may take minutes to report its closing.
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
    unanswered.forEach(({ reject }) =>
      reject(new ApiError({ code: 'offline' })),
    );
  }

  function reconnectLater() {
    if (state !== 'stopped') {
      drop();
      state = 'waiting';
      failures += 1;
      schedule(connect, backoff(failures));
    }
  }

  const emit = (event, data) => socket.send(JSON.stringify({ event, data }));

  function ping() {
    schedule(reconnectLater, ANSWER_WITHIN_MS);
    emit('ping', {});
  }

  function receive({ event, data }) {
    schedule(ping, QUIET_MS);
    if (event === 'message:error') {
      unanswered.get(data.clientId)?.reject(new ApiError(data));
      return;
    }
    failures = 0;
    if (event === 'message:ack') {
      unanswered.get(data.clientId)?.resolve(data.message);
    } else {
      onEvent(event, data);
    }
  }

  async function connect() {
    clearTimeout(timer);
    state = 'connecting';
    // A refused handshake does not say why. A request does, and renews an old token.
    const mayConnect = await api.get('/conversations/unread').then(
      () => true,
      () => false,
    );
    if (!mayConnect || state === 'stopped') {
      reconnectLater();
      return;
    }
    const url = `${serverUrl().replace(/^http/, 'ws')}/ws`;
    socket = openSocket(url, accessToken());
    schedule(reconnectLater, ANSWER_WITHIN_MS);
    socket.onclose = reconnectLater;
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onopen = () => {
      state = 'open';
      schedule(ping, QUIET_MS);
      onOpen();
    };
  }

  connect();
  return {
    isOpen: () => state === 'open',

    /** Gives the stored message, or throws an ApiError. */
    sendMessage(data) {
      if (state !== 'open') {
        return Promise.reject(new ApiError({ code: 'offline' }));
      }
      const deadline = setTimeout(reconnectLater, ANSWER_WITHIN_MS);
      return new Promise((resolve, reject) => {
        unanswered.set(data.clientId, { resolve, reject });
        emit('message:send', data);
      }).finally(() => {
        clearTimeout(deadline);
        unanswered.delete(data.clientId);
      });
    },

    /** For when the network or the app comes back: connects now, or tests the link. */
    wake() {
      if (state === 'waiting') {
        connect();
      } else if (state === 'open') {
        ping();
      }
    },

    stop() {
      state = 'stopped';
      drop();
    },
  };
}
