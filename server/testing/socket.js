import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

export const socketUrl = server => `${server.url.replace(/^http/, 'ws')}/ws`;

/**
 * An outside client of `/ws`, signed in as `user` (from `signUp`). It keeps every
 * frame in `frames`; `closed` resolves with the close code.
 */
export async function connectSocket(server, user, options) {
  // Tests move the clock past the access token's life, and a call renews it.
  await user.call('GET', '/me');
  const socket = new WebSocket(socketUrl(server), {
    headers: { authorization: `Bearer ${user.accessToken}` },
    ...options,
  });
  const frames = [];
  const taken = new Set();
  socket.on('message', bytes => frames.push(JSON.parse(bytes)));
  const closed = new Promise(resolve => socket.once('close', resolve));
  socket.setMaxListeners(0);
  await once(socket, 'open');

  const take = fits =>
    new Promise((resolve, reject) => {
      function look() {
        const frame = frames.find(each => !taken.has(each) && fits(each));
        if (frame) {
          taken.add(frame);
          socket.off('message', look);
          resolve(frame);
        }
      }
      socket.on('message', look);
      look();
      closed.then(code => reject(new Error(`The socket closed (${code})`)));
    });

  const client = {
    socket,
    frames,
    closed,
    emit: (event, data) => socket.send(JSON.stringify({ event, data })),

    /** The data of the first frame of this event that has not been returned yet. */
    next: async event => (await take(frame => frame.event === event)).data,

    /** The next frame that answers one of ours, whichever it is. */
    nextAnswer: () =>
      take(({ event }) =>
        ['message:ack', 'message:error', 'pong'].includes(event),
      ),

    /** Sends a message and returns the answer's data: `{message}` or `{code}`. */
    async send(data) {
      const { clientId = randomUUID() } = data;
      client.emit('message:send', { ...data, clientId });
      const answer = await take(
        frame =>
          ['message:ack', 'message:error'].includes(frame.event) &&
          frame.data.clientId === clientId,
      );
      return answer.data;
    },

    close() {
      socket.close();
      return closed;
    },
  };
  return client;
}

/** Sends one message, a text or `{photoKey}`, and returns it. Throws on a refusal. */
export async function say(server, user, conversationId, content) {
  const client = await connectSocket(server, user);
  const answer = await client.send({
    conversationId,
    ...(typeof content === 'string' ? { text: content } : content),
  });
  await client.close();
  if (!answer.message?.id) {
    throw new Error(`The message was refused: ${JSON.stringify(answer)}`);
  }
  return answer.message;
}

/** The HTTP status that a handshake with this token gets; 101 is a success. */
export const shakeHands = (server, token) =>
  new Promise((resolve, reject) => {
    const socket = new WebSocket(socketUrl(server), token && ['bearer', token]);
    socket.on('error', reject);
    socket.on('open', () => {
      resolve(101);
      socket.close();
    });
    socket.on('unexpected-response', (request, response) =>
      resolve(response.resume().statusCode),
    );
  });
