import { accountKey, persistedStore } from './persistedStore';

const stores = new Map();

const createStore = userId =>
  persistedStore(
    'typed',
    set => ({
      texts: {},
      keep: (topic, text) =>
        set(({ texts: { [topic]: replaced, ...others } }) => ({
          texts: text ? { ...others, [topic]: text } : others,
        })),
    }),
    { name: accountKey(userId, 'typed'), skipHydration: false },
  );

/** What one account has typed but not sent on this device, by each conversation's topic. */
export function typedTextsOf(userId) {
  if (!stores.has(userId)) {
    stores.set(userId, createStore(userId));
  }
  return stores.get(userId);
}
