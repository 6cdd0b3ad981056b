import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connectSocket } from '../../server/testing/socket.js';

/** A rider who writes in one conversation, with the same methods as a seller. */
export function createTalker(server, client, conversationId) {
  const acknowledged = [];
  let unanswered;
  let link;

  async function send(draft) {
    if (!link || link.socket.readyState !== link.socket.OPEN) {
      link = await connectSocket(server, client);
      // A killed server resets the connection; `send` reports that.
      link.socket.on('error', () => {});
    }
    const answer = await link.send(draft);
    assert.ok(answer.message?.id, JSON.stringify(answer));
    return answer.message;
  }

  return {
    counts: 'messages',

    nextWrite() {
      const clientId = randomUUID();
      const draft = { conversationId, clientId, text: `Offer ${clientId}` };
      return async () => {
        unanswered = clientId;
        acknowledged.push(await send(draft));
        unanswered = null;
      };
    },

    async check() {
      const path = `/conversations/${conversationId}`;
      const all = await client.getAll(`${path}/messages`, { after: 0 });
      assert.deepEqual(
        all.map(message => message.seq),
        all.map((_, index) => index + 1),
      );
      const own = all.filter(message => message.senderId === client.id);
      const { unread } = await client.get(path);
      assert.equal(unread[client.id], all.length - own.length);
      const landed = own.at(-1)?.clientId === unanswered && own.length > 0;
      assert.deepEqual(landed ? own.slice(0, -1) : own, acknowledged);
      return { listings: [], landed };
    },
  };
}
