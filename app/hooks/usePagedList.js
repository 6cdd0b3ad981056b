import { onlineManager, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { api } from '../service/api';
import { firstPageOnly, queryClient } from '../service/queryClient';

// An item that moved between two requests can be on both pages.
const itemsOf = pages => {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id ?? item, item])).values()];
};

/** Pages through a `{items, nextCursor}` call. Further options are react-query's. */
export function usePagedList({ queryKey, path, params, persist, ...options }) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { ...params, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    meta: { persist },
    ...options,
  });
  const [isRefreshing, setRefreshing] = useState(false);
  const pages = query.data?.pages;
  const items = useMemo(() => itemsOf(pages ?? []), [pages]);

  return {
    items,
    firstPage: pages?.[0],
    error: query.error,
    isLoading: query.isLoading,
    isLoadingMore: query.isFetchingNextPage,
    failedLoadingMore: query.isFetchNextPageError,
    hasMore: query.hasNextPage,
    isRefreshing,
    async refresh() {
      setRefreshing(true);
      if (pages?.length > 1 && onlineManager.isOnline()) {
        // Otherwise every page scrolled through is fetched again, one after another.
        queryClient.setQueryData(queryKey, firstPageOnly);
      }
      await query.refetch();
      setRefreshing(false);
    },
    async loadMore() {
      if (!query.hasNextPage || query.isFetchingNextPage) {
        return;
      }
      const next = () => query.fetchNextPage({ cancelRefetch: false });
      const { data, hasNextPage, isError } = await next();
      // During a refetch that only waited for it, and the list will not ask again.
      if (hasNextPage && !isError && data.pages.length === pages.length) {
        await next();
      }
    },
  };
}
