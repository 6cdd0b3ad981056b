import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../service/api';
import { refreshListings } from '../service/queryClient';
import { useMe } from './useMe';
import { usePagedList } from './usePagedList';

export const useRatingsOf = userId =>
  usePagedList({
    queryKey: ['listings', 'ratings', userId],
    path: `/users/${userId}/ratings`,
  });

/** The user's deal on this listing, if it awaits their rating. */
export function useDealToRate({ id, status }) {
  const me = useMe();
  const { data } = useQuery({
    queryKey: ['listings', 'deals', id],
    queryFn: ({ signal }) =>
      api.get(`/listings/${id}/ratings/mine`, undefined, { signal }),
    enabled: Boolean(me) && (status === 'sold' || status === 'deleted'),
  });
  return data?.canRate ? data : null;
}

export function usePendingRatings() {
  const { data } = useQuery({
    queryKey: ['listings', 'deals', 'pending'],
    queryFn: ({ signal }) =>
      api.get('/me/ratings/pending', undefined, { signal }),
  });
  return data?.items ?? [];
}

export const useRate = listingId =>
  useMutation({
    mutationFn: rating => api.post(`/listings/${listingId}/ratings`, rating),
    onSuccess() {
      refreshListings();
    },
  });
