import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey, persistedStore, storageKey } from './persistedStore';
import { openDrafts } from '../service/drafts';
import { outboxStorage } from '../service/outboxStorage';
import { useDraftStore } from './drafts';

const NEWER = JSON.stringify({ version: 2, state: { units: { far: 'nm' } } });

async function launchStore() {
  const store = persistedStore('units', () => ({ units: 'km' }));
  await store.persist.rehydrate();
  return store;
}

test('a store is written with its version, and read back', async () => {
  (await launchStore()).setState({ units: 'mi' });
  expect(JSON.parse(await AsyncStorage.getItem(storageKey('units')))).toEqual({
    version: 1,
    state: { units: 'mi' },
  });
  expect((await launchStore()).getState().units).toBe('mi');
});

test('a newer release’s store is neither read nor overwritten', async () => {
  await AsyncStorage.setItem(storageKey('units'), NEWER);
  const store = await launchStore();
  expect(store.getState().units).toBe('km');
  store.setState({ units: 'mi' });
  expect((await launchStore()).getState().units).toBe('mi');
  expect(await AsyncStorage.getItem(storageKey('units'))).toBe(NEWER);
});

test('a newer release’s drafts and queued messages are passed over and kept', async () => {
  const keys = ['draft:a', 'outbox:a'].map(name => accountKey('7', name));
  await Promise.all(keys.map(key => AsyncStorage.setItem(key, NEWER)));

  expect(await outboxStorage('7').readAll()).toEqual([]);
  const opened = new Promise(resolve => useDraftStore.subscribe(resolve));
  openDrafts('7');
  expect((await opened).drafts).toEqual({});
  for (const key of keys) {
    expect(await AsyncStorage.getItem(key)).toBe(NEWER);
  }
});
