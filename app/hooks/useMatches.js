import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../service/api';
import { useMe } from './useMe';
import { usePagedList } from './usePagedList';

// Fetched anew when the socket tells of new gear, and after any change to the user's own listings.
const KEY = ['listings', 'matches'];
const UNSEEN_KEY = [...KEY, 'unseen'];

/** The Sell listings that fit a Wanted listing, or the reverse. */
export const useListingMatches = listing =>
  usePagedList({
    queryKey: [...KEY, 'of', listing.id],
    path: `/listings/${listing.id}/matches`,
    staleTime: 0,
  });

export function useUnseenMatchCount(options) {
  const { data } = useQuery({
    queryKey: UNSEEN_KEY,
    queryFn: ({ signal }) =>
      api.get('/me/matches/unseen', undefined, { signal }),
    enabled: Boolean(useMe()),
    ...options,
  });
  return data?.total ?? 0;
}

/** `{hasAny, unseen}`, fetched whenever the screen comes into view: nothing tells of gear that was sold. */
export function useMatchSummary() {
  const whileInView = { subscribed: useIsFocused(), staleTime: 0 };
  const unseen = useUnseenMatchCount(whileInView);
  const { data } = useQuery({
    queryKey: [...KEY, 'any'],
    queryFn: ({ signal }) => api.get('/me/matches', undefined, { signal }),
    ...whileInView,
  });
  return { hasAny: unseen > 0 || Boolean(data?.items.length), unseen };
}

/** The gear for the user's Wanted listings. Showing all that is new clears the badge; `newIds` lasts the visit. */
export function useMyMatches() {
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState([]);
  const list = usePagedList({
    queryKey: [...KEY, 'mine'],
    path: '/me/matches',
    gcTime: 0,
  });
  const { mutate: markSeen } = useMutation({
    mutationFn: () => api.post('/me/matches/seen'),
    onSuccess: () => client.invalidateQueries({ queryKey: UNSEEN_KEY }),
  });
  const { items, hasMore } = list;

  useEffect(() => {
    const ids = items.filter(item => item.isNew).map(item => item.id);
    if (!isFocused || ids.length === 0) {
      return;
    }
    setNewIds(known => [...new Set([...known, ...ids])]);
    // New gear comes first, so there is more of it while the last card is new.
    if (!hasMore || !items.at(-1).isNew) {
      markSeen();
    }
  }, [isFocused, items, hasMore, markSeen]);

  return { list, newIds };
}
