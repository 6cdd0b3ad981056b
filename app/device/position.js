import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { deviceError } from './deviceError';
import { readPosition } from './readPosition';

const LOCATION = Platform.select({
  ios: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  android: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
});
// Android says "blocked" only in answer to a request, so it is remembered.
const BLOCKED = 'position.blocked';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

export const forgetBlockedLocation = () => AsyncStorage.removeItem(BLOCKED);

/** 'granted', 'undecided' or 'denied'. Never prompts. */
export async function locationPermission() {
  const status = await check(LOCATION);
  if (status === RESULTS.GRANTED) {
    await forgetBlockedLocation();
    return 'granted';
  }
  // The library's "denied" means that the app may still ask.
  return status === RESULTS.DENIED && !(await AsyncStorage.getItem(BLOCKED))
    ? 'undecided'
    : 'denied';
}

/** Prompts if need be. Rejects with the code 'denied' or 'unavailable'. */
export async function currentPosition() {
  const status = await request(LOCATION);
  if (status === RESULTS.GRANTED) {
    return readPosition(Geolocation);
  }
  if (status === RESULTS.BLOCKED && Platform.OS === 'android') {
    await AsyncStorage.setItem(BLOCKED, '1');
  }
  throw deviceError(status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied');
}
