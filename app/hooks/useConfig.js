import { useQuery } from '@tanstack/react-query';
import { api } from '../service/api';

const UNKNOWN = {};

/** The server's settings; an empty object until they have first arrived. */
export function useConfig() {
  const { data } = useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => api.get('/config', undefined, { signal }),
    staleTime: 60 * 60_000,
    retryOnMount: false,
    meta: { persist: true },
  });
  return data ?? UNKNOWN;
}
