import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { loadAfresh } from '../testing';

const FEED = ['listings', 'feed'];
const account = id => ({ user: { id }, accessToken: 'a', refreshToken: 'r' });

const loadServices = () =>
  loadAfresh(() => ({
    ...require('./session'),
    ...require('./startUp'),
    ...require('./queryClient'),
  }));

async function restart() {
  const app = loadServices();
  await app.restoreDevice();
  return app;
}

let first;
let stopServices;
beforeEach(async () => {
  first = loadServices();
  await first.startSession(account('1'));
  stopServices = first.startServices();
  await first.queryClient.prefetchQuery({
    queryKey: ['inbox'],
    queryFn: () => 'private',
  });
  await first.queryClient.prefetchInfiniteQuery({
    queryKey: FEED,
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (page, pages) => pages.length + 1,
    pages: 3,
    meta: { persist: true },
  });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('kitegear:queries')).toContain('page 1'),
  );
});
afterEach(() => stopServices());

test('a restart brings back the first page of marked queries only', async () => {
  const { queryClient } = await restart();
  expect(queryClient.getQueryData(FEED).pages).toEqual(['page 1']);
  expect(queryClient.getQueryData(['inbox'])).toBeUndefined();
});

test('signing out empties the cache', async () => {
  await first.endSession();
  expect(first.queryClient.getQueryCache().getAll()).toEqual([]);
});

test('the next account never reads a cache that was left on the device', async () => {
  await loadServices().startSession(account('2'));
  const { queryClient } = await restart();
  expect(queryClient.getQueryData(FEED)).toBeUndefined();
});
