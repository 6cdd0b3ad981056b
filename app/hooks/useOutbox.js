import { warnNotStored } from '../context/toasts';
import { currentOutbox } from '../service/liveChat';

const outbox = {
  send: ({ id, other, listing, lastSeq }, content) =>
    currentOutbox().add(id, {
      ...content,
      conversation: { other, listing, lastSeq },
    }),
  retry: entry => currentOutbox().retry(entry).catch(warnNotStored),
  discard: entry => currentOutbox().discard(entry).catch(warnNotStored),
};

export const useOutbox = () => outbox;
