import { foldText } from '../../rules/text';
import { accountKey, persistedStore } from './persistedStore';

const KEPT = 10;
const stores = new Map();

const createStore = userId =>
  persistedStore(
    'searches',
    set => ({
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
    }),
    { name: accountKey(userId, 'searches'), skipHydration: false },
  );

/** One account's last searches on this device, newest first: `{query, filters, radius, currency, at}`. */
export function recentSearchesOf(userId) {
  if (!stores.has(userId)) {
    stores.set(userId, createStore(userId));
  }
  return stores.get(userId);
}
