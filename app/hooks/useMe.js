import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocationStore } from '../context/location';
import { useSessionStore } from '../context/session';
import { api } from '../service/api';
import { updateUser } from '../service/session';

/** The signed-in user; null for a visitor, and until the first-run step is done. */
export const useMe = () =>
  useSessionStore(({ user }) => (user?.displayName ? user : null));

function accept(user) {
  updateUser(user);
  const location = useLocationStore.getState();
  if (location.mode === 'home') {
    if (user.homeSpot) {
      location.choose('home', user.homeSpot);
    } else {
      location.clear();
    }
  }
  return user;
}

/** Mounted once: keeps the stored user in step with the server. */
export function useKeepMeFresh() {
  const userId = useSessionStore(({ user }) => user?.id);
  useQuery({
    queryKey: ['me', 'account', userId],
    queryFn: ({ signal }) => api.get('/me', undefined, { signal }).then(accept),
    enabled: Boolean(userId),
  });
}

export function useUpdateMe() {
  return useMutation({
    mutationFn: changes => api.patch('/me', changes),
    async onSuccess(user, changes, result, { client }) {
      // An older reply still under way must not undo the change.
      await client.cancelQueries({ queryKey: ['me', 'account'] });
      accept(user);
      client.invalidateQueries();
    },
  });
}
