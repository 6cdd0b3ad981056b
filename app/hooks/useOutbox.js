import { useEffect, useState } from 'react';
import { photoUri } from '../device/photos';
import { currentOutbox } from '../service/liveChat';

const outbox = {
  send: ({ id, other, listing, lastSeq }, content) =>
    currentOutbox().add(id, {
      ...content,
      conversation: { other, listing, lastSeq },
    }),
  retry: entry => currentOutbox().retry(entry),
  discard: entry => currentOutbox().discard(entry),
};

export const useOutbox = () => outbox;

/** The address of a photo that is still on the device. */
export function useQueuedPhotoUri(path) {
  const [uri, setUri] = useState();
  useEffect(() => {
    if (path) {
      photoUri(path).then(setUri);
    }
  }, [path]);
  return uri;
}
