import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { currentUserId } from '../context/session';
import { tap } from '../device/haptics';
import { api } from '../service/api';
import { useMe } from './useMe';
import { useRequireSignIn } from './useRequireSignIn';
import { useToast } from './useToast';

/**
 * Whether the user has marked `id` in `collection`, and `toggle()`. A tap shows
 * while its request is under way, so a refusal rolls back by itself.
 */
function useMark({ collection, id, ownerId, affects }) {
  const me = useMe();
  const toast = useToast();
  const requireSignIn = useRequireSignIn();
  const idsKey = userId => [collection, 'ids', userId];
  const mutationKey = [collection, id];

  const { data: isStored = false } = useQuery({
    queryKey: idsKey(me?.id),
    queryFn: ({ signal }) =>
      api.get(`/me/${collection}/ids`, undefined, { signal }),
    select: ({ ids }) => ids.includes(id),
    enabled: Boolean(me),
    meta: { persist: true },
  });
  const underWay = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables.isOn,
  });
  const { mutate } = useMutation({
    mutationKey,
    // Quick taps reach the server in the order they were made.
    scope: { id: mutationKey.join() },
    mutationFn: ({ isOn }) =>
      api[isOn ? 'put' : 'delete'](`/${collection}/${id}`),
    async onSuccess(reply, { isOn, userId }, result, { client }) {
      const queryKey = idsKey(userId);
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, known => {
        const others = known?.ids.filter(other => other !== id) ?? [];
        return { ids: isOn ? [...others, id] : others };
      });
      for (const key of [queryKey, ...affects]) {
        client.invalidateQueries({ queryKey: key });
      }
    },
    onError: error => toast.error(error.message),
  });

  const isOn = underWay.at(-1) ?? isStored;
  const toggle = () =>
    requireSignIn(() => {
      // A visitor may have signed in as the very person.
      const userId = currentUserId();
      if (userId !== ownerId) {
        tap();
        mutate({ isOn: !isOn, userId });
      }
    });
  return [isOn, toggle];
}

export const useSave = listing =>
  useMark({
    collection: 'saves',
    id: listing.id,
    ownerId: listing.ownerId,
    affects: [['listings', 'saved']],
  });

export const useFollow = userId =>
  useMark({
    collection: 'follows',
    id: userId,
    ownerId: userId,
    affects: [
      ['listings', 'following'],
      ['listings', 'profile', userId],
    ],
  });
