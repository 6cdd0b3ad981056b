import { persistedStore } from './persistedStore';

/** Who is signed in, kept for starts without a network. Tokens are in the keychain. */
export const useSessionStore = persistedStore(
  'session',
  () => ({ user: null, expired: false }),
  { partialize: ({ user }) => ({ user }) },
);

export const currentUserId = () => useSessionStore.getState().user?.id ?? null;

/** Calls `listener(userId, previousUserId)`; null is a visitor. Returns the way to stop. */
export const onAccountChange = listener =>
  useSessionStore.subscribe((now, before) => {
    if (now.user?.id !== before.user?.id) {
      listener(now.user?.id ?? null, before.user?.id ?? null);
    }
  });
