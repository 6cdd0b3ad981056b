import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { convert } from '../../rules/money/convert';
import { recentSearchesOf } from '../context/recentSearches';
import { useSessionStore } from '../context/session';
import { useActivePlace } from './useActivePlace';
import { useFormat } from './useFormat';

function useOwnStore() {
  const userId = useSessionStore(session => session.user?.id ?? 'visitor');
  return useStore(recentSearchesOf(userId));
}

/** The last searches, with their price limits in today's display currency. */
export function useRecentSearches() {
  const { searches, clear } = useOwnStore();
  const { currency: shown, rates } = useFormat();
  return {
    clear,
    searches: searches.map(({ query, filters, radius, currency }) => {
      const inShown = minor => minor && convert(minor, currency, shown, rates);
      return {
        query,
        radius,
        filters: {
          ...filters,
          priceMin: inShown(filters.priceMin),
          priceMax: inShown(filters.priceMax),
        },
      };
    }),
  };
}

/** Keeps the running search among the recent ones, with its filters as they change. */
export function useRememberSearch(search) {
  // Not run again when the account changes, or its search would pass to the next one.
  const remember = useEffectEvent(useOwnStore().remember);
  const { currency } = useFormat();
  const { radius } = useActivePlace().area;
  useEffect(() => {
    const { q: query, ...filters } = search;
    if (query) {
      remember({
        query,
        filters,
        radius,
        currency,
        at: new Date().toISOString(),
      });
    }
  }, [search, radius, currency]);
}
