import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { warnNotStored } from './toasts';

const stores = [];

export const storageKey = name => `kitegear:${name}`;

/** A key that only this account reads, for drafts and queued messages. */
export const accountKey = (userId, name) =>
  storageKey(`account:${userId}:${name}`);

/** Leaves what a newer release wrote as it is, and keeps this release's data beside it. */
function storageFor(version) {
  let suffix = '';
  let hasWarned = false;
  return {
    async getItem(key) {
      const text = await AsyncStorage.getItem(key);
      suffix = JSON.parse(text)?.version > version ? `:v${version}` : '';
      return suffix ? AsyncStorage.getItem(key + suffix) : text;
    },
    async setItem(key, text) {
      try {
        await AsyncStorage.setItem(key + suffix, text);
        hasWarned = false;
      } catch {
        // Once, not at every keystroke.
        if (!hasWarned) {
          warnNotStored();
        }
        hasWarned = true;
      }
    },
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

/** Gives `storeOf(userId)`: a persisted store for each account, read when first asked for. */
export function accountStores(name, initializer) {
  const byUser = new Map();
  return userId => {
    if (!byUser.has(userId)) {
      const options = { name: accountKey(userId, name), skipHydration: false };
      byUser.set(userId, persistedStore(name, initializer, options));
    }
    return byUser.get(userId);
  };
}

export const hydrateStores = () =>
  Promise.all(stores.map(store => store.persist.rehydrate()));
