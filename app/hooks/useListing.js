import { useQuery } from '@tanstack/react-query';
import { api } from '../service/api';
import { listingKey } from '../service/queryClient';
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
  // A refusal outranks what the card knew; an outage does not.
  const isGone = Boolean(error) && !error.isRetryable;
  return { listing: isGone ? undefined : data, isGone, error, retry: refetch };
}
