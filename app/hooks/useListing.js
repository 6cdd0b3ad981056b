import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../service/api';
import { listingKey, queryClient } from '../service/queryClient';
import { useActivePlace } from './useActivePlace';

/** One listing, with its distance from the active place. */
export function useListing(id) {
  const { place } = useActivePlace();
  const { data, error, refetch } = useQuery({
    queryKey: listingKey(id),
    queryFn: ({ signal }) =>
      api.get(
        `/listings/${encodeURIComponent(id)}`,
        { lat: place?.lat, lng: place?.lng },
        { signal },
      ),
  });
  // A refusal outranks what the card knew; an outage or a rate limit does not.
  const isGone = Boolean(error) && !error.isRetryable && error.code !== 'limit';
  useEffect(() => {
    if (isGone) {
      // The list that led here still shows its card.
      queryClient.invalidateQueries({
        queryKey: ['listings'],
        predicate: ({ queryKey }) => queryKey[1] !== 'detail',
      });
    }
  }, [isGone]);
  return { listing: isGone ? undefined : data, isGone, error, retry: refetch };
}
