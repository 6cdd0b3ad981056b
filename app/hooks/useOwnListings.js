import { useMutation, useQuery } from '@tanstack/react-query';
import { ownerMayEdit } from '../../rules/listingStates';
import { api } from '../service/api';
import { discardDraft, editDraftId } from '../service/drafts';
import {
  listingKey,
  queryClient,
  refreshListings,
} from '../service/queryClient';
import { usePagedList } from './usePagedList';

const ownKey = part => ['listings', 'own', part];

export function useOwnListings(status) {
  const list = usePagedList({
    queryKey: ownKey(status),
    path: '/me/listings',
    params: { status },
    persist: status === 'active',
  });
  return {
    ...list,
    refresh() {
      // A listing that has left this list may be under a tab that is not shown yet.
      queryClient.invalidateQueries({ queryKey: ownKey('summary') });
      return list.refresh();
    },
  };
}

/** `{counts, postsLeft, retryAt, activeLeft}`, or undefined until it has arrived. */
export const useOwnSummary = () =>
  useQuery({
    queryKey: ownKey('summary'),
    queryFn: ({ signal }) =>
      api.get('/me/listings/summary', undefined, { signal }),
    staleTime: 0,
  }).data;

/** A form needs the exact point, which a search's card lacks. Unless My listings has it, the place is left out. */
export function withExactPoint(listing) {
  const pages = queryClient.getQueryData(ownKey('active'))?.pages ?? [];
  const exact = [listing, ...pages.flatMap(page => page.items)].find(
    ({ id, location }) =>
      id === listing.id &&
      location.lat !== undefined &&
      // An older copy may be from before a move.
      location.publicLat === listing.location.publicLat,
  );
  return { ...listing, location: exact?.location };
}

/** A listing to edit: fresh from the server, or else as it was last seen. */
export function useListingToEdit(id) {
  const { data, error, refetch } = useQuery({
    queryKey: ['listingToEdit', id],
    queryFn: ({ signal }) => api.get(`/listings/${id}`, undefined, { signal }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const lastSeen =
    error?.isRetryable && queryClient.getQueryData(listingKey(id));
  return {
    listing: data ?? (lastSeen && withExactPoint(lastSeen)),
    error,
    refetch,
  };
}

/** Those who wrote about a listing. */
export const useEnquirers = id =>
  useQuery({
    queryKey: ['enquirers', id],
    queryFn: ({ signal }) =>
      api.get(`/listings/${id}/enquirers`, undefined, { signal }),
    gcTime: 0,
  });

/** Takes `{id, status, buyerId?}`. */
export const useMoveListing = () =>
  useMutation({
    mutationFn: ({ id, ...move }) => api.patch(`/listings/${id}`, move),
    onSuccess(listing) {
      queryClient.setQueryData(listingKey(listing.id), known => ({
        ...known,
        ...listing,
      }));
      if (!ownerMayEdit(listing.status)) {
        discardDraft(editDraftId(listing.id));
      }
    },
    // A refusal too may mean that the listing is not as it was shown.
    onSettled() {
      refreshListings();
    },
  });

export const useRenewAll = () =>
  useMutation({
    mutationFn: () => api.post('/me/listings/renew'),
    onSuccess: refreshListings,
  });
