import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MINUTE } from '../../rules/limits';
import { api } from '../service/api';
import { useMe } from './useMe';
import { usePagedList } from './usePagedList';

const KEY = ['listings', 'matches'];
// The socket refreshes this root when new gear fits.
const UNSEEN_KEY = ['matches', 'unseen'];

/** The Sell listings that fit a Wanted listing, or the reverse. */
export const useListingMatches = listing =>
  usePagedList({
    queryKey: [...KEY, 'of', listing.id],
    path: `/listings/${listing.id}/matches`,
    staleTime: 0,
  });

export function useUnseenMatchCount() {
  const client = useQueryClient();
  const me = useMe();
  const { data } = useQuery({
    queryKey: UNSEEN_KEY,
    queryFn: ({ signal }) =>
      api.get('/me/matches/unseen', undefined, { signal }),
    enabled: Boolean(me),
    refetchInterval: 2 * MINUTE,
  });
  const total = data?.total ?? 0;
  useEffect(() => {
    if (total > 0) {
      client.invalidateQueries({ queryKey: KEY });
    }
  }, [client, total]);
  return total;
}

export function useHasMatches() {
  const { data } = useQuery({
    queryKey: [...KEY, 'any'],
    queryFn: ({ signal }) => api.get('/me/matches', undefined, { signal }),
  });
  return Boolean(data?.items.length);
}

/** The gear for the user's Wanted listings. Showing it clears the badge; `newIds` lasts the visit. */
export function useMyMatches() {
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const unseen = useUnseenMatchCount();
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
  const { items } = list;

  useEffect(() => {
    const ids = items.filter(item => item.isNew).map(item => item.id);
    if (isFocused && ids.length > 0) {
      setNewIds(known => [...new Set([...known, ...ids])]);
      markSeen();
    }
  }, [isFocused, items, markSeen]);

  // Gear that was sold since it was counted must not keep the badge up.
  const isLoaded = Boolean(list.firstPage);
  useEffect(() => {
    if (isLoaded && unseen > 0) {
      client.invalidateQueries({ queryKey: UNSEEN_KEY });
    }
  }, [client, isLoaded, unseen]);
  return { list, newIds };
}
