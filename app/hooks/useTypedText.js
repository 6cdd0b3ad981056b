import { useStore } from 'zustand';
import { typedTextsOf } from '../context/typedTexts';
import { topicOf } from '../service/conversations';

/** Like useState, for a conversation's unsent text. It is still there after a restart. */
export function useTypedText(userId, conversation) {
  const store = typedTextsOf(userId);
  const topic = topicOf(conversation);
  const text = useStore(store, ({ texts }) => texts[topic] ?? '');
  return [text, value => store.getState().keep(topic, value)];
}
