import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { storageKey } from '../context/persistedStore';
import { currentUserId } from '../context/session';
import { firstPageOnly, queryClient } from './queryClient';

const FORMAT = 1;
const KEPT_PER_SUBJECT = 12;
const KEPT_FOR_MS = 30 * 24 * 60 * 60_000;

// A cache that another account wrote is thrown away unread.
const cacheOwner = () => `${FORMAT}:${currentUserId()}`;

// What is read back shows at once and is fetched again.
const asStale = query => ({
  ...query,
  state: {
    ...query.state,
    data: firstPageOnly(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

// Counted by the key's root, so that many threads cannot push out the Feed.
function newestOfEachSubject(queries) {
  const counts = {};
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [subject] }) => {
      counts[subject] = (counts[subject] ?? 0) + 1;
      return counts[subject] <= KEPT_PER_SUBJECT;
    });
}

const storage = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: storageKey('queries'),
  throttleTime: 250,
});

const persister = {
  ...storage,
  persistClient: ({ timestamp, clientState }) =>
    storage.persistClient({
      timestamp,
      buster: cacheOwner(),
      clientState: {
        mutations: [],
        queries: newestOfEachSubject(clientState.queries).map(asStale),
      },
    }),
};

export const restoreQueries = () =>
  persistQueryClientRestore({
    queryClient,
    persister,
    buster: cacheOwner(),
    maxAge: KEPT_FOR_MS,
  });

/** Stores queries marked `meta: {persist: true}`. Returns the way to stop. */
export const keepQueries = () =>
  persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        Boolean(query.meta?.persist) && query.state.data !== undefined,
    },
  });
