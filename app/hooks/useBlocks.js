import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../service/api';
import { useMe } from './useMe';
import { usePagedList } from './usePagedList';
import { useToast } from './useToast';

export const useBlockedUsers = () =>
  usePagedList({ queryKey: ['blocks'], path: '/me/blocks' });

/** Whether the user has blocked this person. */
export const useIsBlocked = ({ id }) =>
  Boolean(useMe()?.blockedUserIds.includes(id));

/** A mutation for one person: `mutate(true)` blocks them, `mutate(false)` unblocks. */
export function useSetBlocked(user) {
  const { t } = useTranslation();
  const toast = useToast();
  return useMutation({
    mutationFn: blocked =>
      api[blocked ? 'put' : 'delete'](`/blocks/${user.id}`),
    onSuccess(reply, blocked, result, { client }) {
      if (!blocked) {
        toast.success(t('people.block.unblocked', { name: user.displayName }));
      }
      // A block reaches into every list, count and conversation.
      return client.invalidateQueries();
    },
    onError: error => toast.error(error.message),
  });
}
