import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

const ENTRY = { service: 'app.kitegear.session' };
// iOS keeps keychain items after an uninstall, but not this mark.
const WRITTEN_BY_THIS_INSTALL = 'keychain.written';

export async function readSecret() {
  if (!(await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL))) {
    await clearSecret();
    return null;
  }
  // Android's Keystore can lose its key. Signing in again is then the only way on.
  const entry = await Keychain.getGenericPassword(ENTRY).catch(() => false);
  return entry ? entry.password : null;
}

export async function writeSecret(text) {
  await Keychain.setGenericPassword('session', text, {
    ...ENTRY,
    // A token can be renewed just after the screen locks; backups never hold it.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(WRITTEN_BY_THIS_INSTALL, '1');
}

export async function clearSecret() {
  await Keychain.resetGenericPassword(ENTRY);
}
