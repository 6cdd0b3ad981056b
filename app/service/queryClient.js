import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Requests fail at once offline, so screens can say so and not wait.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 15_000,
      gcTime: 30 * 60_000,
      retry: (failures, error) => error.code === 'unavailable' && failures < 2,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Marks every list, count and detail that holds listings as out of date. */
export const refreshListings = () =>
  queryClient.invalidateQueries({ queryKey: ['listings'] });

export const listingKey = id => ['listings', 'detail', id];

/** A paged query's data cut to its first page; any other query's as it is. */
export const firstPageOnly = data =>
  data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
