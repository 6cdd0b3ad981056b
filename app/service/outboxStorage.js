import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from '../context/persistedStore';

const FORMAT = 1;

/** One account's unsent messages. Each has its own key, so two browser tabs cannot undo each other. */
export function outboxStorage(userId) {
  const prefix = accountKey(userId, 'outbox:');
  return {
    async readAll() {
      const keys = await AsyncStorage.getAllKeys();
      const texts = await AsyncStorage.getMany(
        keys.filter(key => key.startsWith(prefix)),
      );
      return Object.values(texts)
        .map(text => JSON.parse(text))
        .filter(stored => stored?.version === FORMAT)
        .map(stored => stored.entry)
        .sort((a, b) => a.queuedAt - b.queuedAt);
    },
    write: entry =>
      AsyncStorage.setItem(
        prefix + entry.clientId,
        JSON.stringify({ version: FORMAT, entry }),
      ),
    remove: entry => AsyncStorage.removeItem(prefix + entry.clientId),
  };
}
