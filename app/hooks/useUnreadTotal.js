import { useQuery } from '@tanstack/react-query';
import { api } from '../service/api';
import { chatKey } from '../service/threads';
import { useMe } from './useMe';

export function useUnreadTotal() {
  const me = useMe();
  const { data } = useQuery({
    queryKey: chatKey(me?.id, 'unread'),
    queryFn: ({ signal }) => api.get('/conversations/unread', {}, { signal }),
    enabled: Boolean(me),
    meta: { persist: true },
  });
  return data?.total ?? 0;
}
