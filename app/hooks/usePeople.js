import { useQuery } from '@tanstack/react-query';
import { api } from '../service/api';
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
  });
}

export function useProfile(id) {
  const centre = useCentre();
  return useQuery({
    queryKey: ['listings', 'profile', id, centre],
    queryFn: ({ signal }) =>
      api.get(`/users/${encodeURIComponent(id)}`, centre, { signal }),
  });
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
