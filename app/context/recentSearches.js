import { foldText } from '../../rules/text';
import { accountStores } from './persistedStore';

const KEPT = 10;

/** One account's last searches on this device, newest first: `{query, filters, radius, currency, at}`. */
export const recentSearchesOf = accountStores('searches', set => ({
  searches: [],
  remember: search =>
    set(({ searches }) => ({
      searches: [
        search,
        ...searches.filter(
          ({ query }) => foldText(query) !== foldText(search.query),
        ),
      ].slice(0, KEPT),
    })),
  clear: () => set({ searches: [] }),
}));
