import { useEffect, useState } from 'react';
import { useChatStore } from '../context/chat';
import { photoUri } from '../device/photos';
import { currentOutbox } from '../service/liveChat';

const outbox = {
  send: (conversationId, content) =>
    currentOutbox().add(conversationId, content),
  retry: entry => currentOutbox().retry(entry),
  discard: entry => currentOutbox().discard(entry),
};

export const useOutbox = () => outbox;

/** Like useState, for a conversation's unsent text. It is still there after leaving the screen. */
export function useTypedText(conversationId) {
  const text = useChatStore(({ typed }) => typed[conversationId] ?? '');
  const setText = value =>
    useChatStore.setState(({ typed }) => ({
      typed: { ...typed, [conversationId]: value },
    }));
  return [text, setText];
}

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
