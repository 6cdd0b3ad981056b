import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = [];

export const storageKey = name => `kitegear:${name}`;

/** A key that only this account reads, for drafts and queued messages. */
export const accountKey = (userId, name) =>
  storageKey(`account:${userId}:${name}`);

/**
 * A zustand store kept on the device. `options` are those of zustand's
 * `persist`; raise `version` and add `migrate` when the shape changes.
 */
export function persistedStore(name, initializer, options) {
  const store = create(
    persist(initializer, {
      name: storageKey(name),
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
  stores.push(store);
  return store;
}

export const hydrateStores = () =>
  Promise.all(stores.map(store => store.persist.rehydrate()));
