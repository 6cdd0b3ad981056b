import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE } from '../../rules/limits';
import { api } from '../service/api';
import { useMe } from './useMe';
import { usePagedList } from './usePagedList';
import { useCentre } from './usePeople';

const KEY = ['listings', 'following'];
const GEAR_KEY = [...KEY, 'gear'];
const NEW_KEY = [...KEY, 'new'];

export const useFollowers = () =>
  usePagedList({
    queryKey: ['followers'],
    path: '/me/followers',
    staleTime: 0,
  });

export const useFollowedPeople = () =>
  usePagedList({ queryKey: [...KEY, 'people'], path: '/me/follows' });

/** How many listings of followed people the user has not seen yet. */
export function useNewGearCount() {
  const me = useMe();
  const { data } = useQuery({
    queryKey: NEW_KEY,
    queryFn: ({ signal }) => api.get('/me/follows/new', undefined, { signal }),
    enabled: Boolean(me),
    refetchInterval: 2 * MINUTE,
  });
  return data?.count ?? 0;
}

/** The followed people's gear. Showing it clears the badge; the cards stay marked. */
export function useFollowedGear() {
  const client = useQueryClient();
  const params = useCentre();
  const isFocused = useIsFocused();
  const newCount = useNewGearCount();
  const list = usePagedList({
    queryKey: [...GEAR_KEY, params],
    path: '/me/follows/listings',
    params,
    staleTime: 0,
  });
  const { mutate: markSeen } = useMutation({
    mutationFn: until => api.post('/me/follows/seen', { until }),
    onSuccess: () => client.invalidateQueries({ queryKey: NEW_KEY }),
  });
  const newest = list.items[0]?.publishedAt;
  const hasUnseen = newCount > 0 || list.items.some(item => item.isNew);

  useEffect(() => {
    if (isFocused && newCount > 0) {
      client.refetchQueries(
        { queryKey: GEAR_KEY, type: 'active' },
        { cancelRefetch: false },
      );
    }
  }, [client, isFocused, newCount]);
  useEffect(() => {
    if (isFocused && newest && hasUnseen) {
      markSeen(newest);
    }
  }, [hasUnseen, isFocused, markSeen, newest]);
  return list;
}
