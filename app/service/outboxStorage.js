import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from '../context/persistedStore';
import { deletePhoto } from '../device/photos';
import { readRecords } from './records';

// An entry of format 1 is also one of format 2, which added pending ids and `conversation`.
const FORMAT = 2;

/** One account's unsent messages. Each has its own key, so two browser tabs cannot undo each other. */
export function outboxStorage(userId) {
  const prefix = accountKey(userId, 'outbox:');
  return {
    async readAll() {
      return (await readRecords(prefix))
        .filter(stored => stored.version <= FORMAT)
        .map(stored => stored.entry)
        .sort((a, b) => a.queuedAt - b.queuedAt);
    },
    write: entry =>
      AsyncStorage.setItem(
        prefix + entry.clientId,
        JSON.stringify({ version: FORMAT, entry }),
      ),
    async remove({ clientId, photo }) {
      await AsyncStorage.removeItem(prefix + clientId);
      if (photo) {
        // A file left behind must not keep its message in the queue.
        await deletePhoto(photo.path).catch(console.warn);
      }
    },
  };
}

/** For an account that has been deleted. */
export async function discardOutboxOf(userId) {
  const storage = outboxStorage(userId);
  await Promise.all((await storage.readAll()).map(storage.remove));
}
