import { openSettings } from 'react-native-permissions';
import { forgetBlockedLocation } from './position';

export const canOpenSystemSettings = true;

export async function openSystemSettings() {
  // "Ask every time" looks the same as blocked until the app asks again.
  await forgetBlockedLocation();
  await openSettings('application');
}
