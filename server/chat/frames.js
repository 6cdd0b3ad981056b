import { TEXT_LENGTH } from '../../rules/limits.js';
import { messageSchema } from '../../rules/schemas/chat.js';
import { describeError } from '../http/errors.js';
import { invalid, Refusal } from '../refusal.js';
import { CLOSE } from './link.js';
import { sendMessage } from './sendMessage.js';

function readFrame(bytes) {
  try {
    return JSON.parse(bytes) ?? {};
  } catch {
    return {};
  }
}

const echoOf = clientId =>
  typeof clientId === 'string' && clientId.length <= TEXT_LENGTH.clientId.max
    ? clientId
    : null;

/** Returns the function that answers one frame of a link. It never rejects. */
export function answerFrames(ctx, t) {
  async function perform(link, { event, data }) {
    if (event === 'ping') {
      return link.send('pong', {});
    }
    if (event !== 'message:send') {
      throw invalid('event', 'chat.problem.frame');
    }
    const draft = messageSchema.parse(data);
    const message = await sendMessage(ctx, link.userId, draft);
    return link.send('message:ack', { clientId: data.clientId, message });
  }

  return async (link, bytes) => {
    const frame = readFrame(bytes);
    const refuse = error =>
      link.send('message:error', {
        clientId: echoOf(frame.data?.clientId),
        ...describeError(error, t, ctx.log),
      });
    try {
      const floodEndsAt = link.countFrame();
      if (floodEndsAt) {
        refuse(new Refusal('limit', { retryAt: floodEndsAt }));
        link.close(CLOSE.flood);
      } else if (await link.isSignedIn()) {
        await perform(link, frame);
      } else {
        refuse(new Refusal('unauthorized'));
        link.close(CLOSE.signedOut);
      }
    } catch (error) {
      refuse(error);
    }
  };
}
