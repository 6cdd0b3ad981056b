import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = [];

export const storageKey = name => `kitegear:${name}`;

/** A key that only this account reads, for drafts and queued messages. */
export const accountKey = (userId, name) =>
  storageKey(`account:${userId}:${name}`);

/** Leaves what a newer release wrote as it is, and keeps this release's data beside it. */
function storageFor(version) {
  let suffix = '';
  return {
    async getItem(key) {
      const text = await AsyncStorage.getItem(key);
      suffix = JSON.parse(text)?.version > version ? `:v${version}` : '';
      return suffix ? AsyncStorage.getItem(key + suffix) : text;
    },
    setItem: (key, text) => AsyncStorage.setItem(key + suffix, text),
    removeItem: key => AsyncStorage.removeItem(key + suffix),
  };
}

/**
 * A zustand store kept on the device. `options` are those of zustand's
 * `persist`; raise `version` and add `migrate` when the shape changes.
 */
export function persistedStore(
  name,
  initializer,
  { version = 1, ...options } = {},
) {
  const store = create(
    persist(initializer, {
      name: storageKey(name),
      version,
      storage: createJSONStorage(() => storageFor(version)),
      skipHydration: true,
      ...options,
    }),
  );
  stores.push(store);
  return store;
}

export const hydrateStores = () =>
  Promise.all(stores.map(store => store.persist.rehydrate()));
