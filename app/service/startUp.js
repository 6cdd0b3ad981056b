import { useLocationStore } from '../context/location';
import { hydrateStores } from '../context/persistedStore';
import { onAccountChange } from '../context/session';
import { watchConnection } from './connection';
import { queryClient } from './queryClient';
import { keepQueries, restoreQueries } from './queryStorage';
import { restoreSession } from './session';

/** Reads what the device has stored. The app opens even if a part is unreadable. */
export async function restoreDevice() {
  for (const restore of [hydrateStores, restoreSession, restoreQueries]) {
    await restore().catch(console.warn);
  }
}

function switchAccount(userId, previousUserId) {
  if (!previousUserId) {
    // What a visitor saw is public, so it stays up while it is fetched again.
    queryClient.invalidateQueries();
    return;
  }
  queryClient.clear();
  const location = useLocationStore.getState();
  if (location.mode === 'home') {
    location.clear();
  }
}

/** Starts what runs as long as the app does. Returns the way to stop. */
export function startServices() {
  const stops = [
    watchConnection(),
    keepQueries(),
    onAccountChange(switchAccount),
  ];
  return () => stops.forEach(stop => stop());
}
