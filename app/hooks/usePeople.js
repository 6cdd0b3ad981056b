import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../service/api';
import { queryClient } from '../service/queryClient';
import { useActivePlace } from './useActivePlace';
import { usePagedList } from './usePagedList';

/** The active place without its radius, for lists that only show distances. */
export function useCentre() {
  const { lat, lng } = useActivePlace().area;
  return { lat, lng };
}

export function useDirectory({ kind, q }) {
  const params = { ...useActivePlace().area, kind, q: q || undefined };
  return usePagedList({
    queryKey: ['listings', 'directory', params],
    path: '/users',
    params,
    placeholderData: keepPreviousData,
  });
}

const profileKey = (id, centre) => ['listings', 'profile', id, centre];

export function useProfile(id) {
  const centre = useCentre();
  return useQuery({
    queryKey: profileKey(id, centre),
    queryFn: ({ signal }) =>
      api.get(`/users/${encodeURIComponent(id)}`, centre, { signal }),
  });
}

/** Gives `open(person)`, which shows the profile at once, even offline, from what a row knew. */
export function useOpenProfile() {
  const navigation = useNavigation();
  const centre = useCentre();
  return person => {
    const key = profileKey(person.id, centre);
    if (!queryClient.getQueryData(key)) {
      queryClient.setQueryData(key, person, { updatedAt: 0 });
    }
    navigation.navigate('User', { id: person.id });
  };
}

/** `shelf` is a category, "sold", or undefined for all that is active. */
export function usePersonListings(id, shelf) {
  const params = {
    ...useCentre(),
    ...(shelf === 'sold' ? { status: shelf } : { category: shelf }),
  };
  return usePagedList({
    queryKey: ['listings', 'person', id, params],
    path: `/users/${id}/listings`,
    params,
  });
}

export function useSavedListings() {
  const params = useCentre();
  return usePagedList({
    queryKey: ['listings', 'saved', params],
    path: '/me/saves',
    params,
    persist: true,
    staleTime: 0,
  });
}
