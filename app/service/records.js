import AsyncStorage from '@react-native-async-storage/async-storage';

export const keysUnder = async prefix =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

/** The JSON stored under `prefix`. What cannot be read stays on the device, and hides nothing else. */
export async function readRecords(prefix) {
  const keys = await keysUnder(prefix);
  const records = await Promise.allSettled(
    keys.map(key => AsyncStorage.getItem(key).then(JSON.parse)),
  );
  return records.map(record => record.value).filter(Boolean);
}
