import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import WebSocket from 'ws';

/** Sends texts as `user` from another device, which stays online when the phone does not. */
export async function say(server, user, conversationId, ...texts) {
  const socket = new WebSocket(`${server.url.replace(/^http/, 'ws')}/ws`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
  await once(socket, 'open');
  for (const text of texts) {
    const data = { conversationId, clientId: randomUUID(), text };
    socket.send(JSON.stringify({ event: 'message:send', data }));
  }
  let unanswered = texts.length;
  for await (const [bytes] of on(socket, 'message')) {
    const { event, data } = JSON.parse(bytes);
    if (event === 'message:error') {
      throw new Error(`The message was refused: ${data.code}`);
    }
    if (event === 'message:ack' && --unanswered === 0) {
      break;
    }
  }
  socket.close();
}
