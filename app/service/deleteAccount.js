import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from '../context/persistedStore';
import {
  currentUserId,
  onAccountChange,
  useSessionStore,
} from '../context/session';
import { clearImageCache } from '../device/CachedImage';
import { api } from './api';
import { discardDraftsOf } from './drafts';
import { discardOutboxOf } from './outboxStorage';
import { keysUnder } from './records';
import { endSession } from './session';

async function eraseFromDevice(userId) {
  // These two know which photo files are the account's.
  await Promise.allSettled([discardDraftsOf(userId), discardOutboxOf(userId)]);
  await AsyncStorage.removeMany(await keysUnder(accountKey(userId, '')));
  await clearImageCache();
}

/** With its reply lost, a deletion shows only in the server refusing the sign-in. */
function eraseOnceRefused(userId) {
  const check = () => {
    if (useSessionStore.getState().expired) {
      eraseFromDevice(userId).catch(console.warn);
    }
  };
  if (currentUserId() !== userId) {
    check();
    return;
  }
  const stop = onAccountChange(() => {
    stop();
    check();
  });
}

/** Deletes the signed-in account, and all that this device holds of it. */
export async function deleteAccount() {
  const userId = currentUserId();
  try {
    await api.delete('/me');
  } catch (error) {
    if (error.isRetryable) {
      eraseOnceRefused(userId);
    }
    throw error;
  }
  await endSession();
  await eraseFromDevice(userId);
}
