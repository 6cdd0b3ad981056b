import { accountStores } from './persistedStore';

/** What one account has typed but not sent on this device, by each conversation's topic. */
export const typedTextsOf = accountStores('typed', set => ({
  texts: {},
  keep: (topic, text) =>
    set(({ texts: { [topic]: replaced, ...others } }) => ({
      texts: text ? { ...others, [topic]: text } : others,
    })),
}));
