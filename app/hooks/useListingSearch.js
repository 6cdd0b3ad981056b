import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { changeFilters } from '../context/filtersStore';
import { api } from '../service/api';
import { useActivePlace } from './useActivePlace';
import { useFormat } from './useFormat';
import { usePagedList } from './usePagedList';

/** Turns filters into a query around the active place, unless they bring a place of their own. */
function useSearch(filters) {
  const { area } = useActivePlace();
  const { currency } = useFormat();
  const { sort, ...chosen } = changeFilters({}, filters);
  const params = { ...area, currency, ...chosen };
  const canSort = sort !== 'distance' || params.lat !== undefined;
  return {
    params,
    sort: canSort ? sort : undefined,
    // A launch starts unfiltered, so only that search is worth storing.
    persist: !sort && Object.keys(chosen).length === 0,
  };
}

const searchQuery = (name, params) => ({
  queryKey: ['listings', name, params],
  queryFn: ({ signal }) => api.get(`/listings/${name}`, params, { signal }),
});

export function useListings(filters, options) {
  const { params, sort, persist } = useSearch(filters);
  return usePagedList({
    queryKey: ['listings', 'search', { ...params, sort }],
    path: '/listings',
    params: { ...params, sort },
    persist,
    ...options,
  });
}

/** Counts for each value of the filters in `only`. The last counts stay up while new ones load. */
export function useFacets(filters, only, options) {
  const { params, persist } = useSearch(filters);
  return useQuery({
    ...searchQuery('facets', { ...params, only }),
    placeholderData: keepPreviousData,
    meta: { persist },
    ...options,
  });
}

/** What each radius would find, and the places to try instead. */
export function useNearby(filters, options) {
  const { radius, ...params } = useSearch(filters).params;
  return useQuery({ ...searchQuery('nearby', params), ...options });
}

/** The places with the most gear worldwide. */
export function useBusiestPlaces() {
  const { data } = useQuery({
    ...searchQuery('nearby', {}),
    staleTime: 5 * 60_000,
  });
  return data?.places ?? [];
}
