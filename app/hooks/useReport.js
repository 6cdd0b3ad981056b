import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../service/api';
import { listingKey, queryClient } from '../service/queryClient';

export const useSendReport = ({ type, id }) =>
  useMutation({
    mutationFn: report => api.post(`/${type}s/${id}/report`, report),
    // This report may have hidden the listing, so lists load again; the open page stays.
    onSuccess() {
      queryClient.invalidateQueries({
        queryKey: ['listings'],
        predicate: ({ queryKey }) => queryKey[1] !== listingKey(id)[1],
      });
    },
  });

/** `{reasons, reviewed}` for an own hidden listing, once loaded. */
export const useHiding = listingId =>
  useQuery({
    queryKey: ['listings', 'hiding', listingId],
    queryFn: ({ signal }) =>
      api.get(`/listings/${listingId}/hiding`, undefined, { signal }),
  }).data;
