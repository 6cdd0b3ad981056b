import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import { deviceError } from './deviceError';
import { readPosition } from './readPosition';

const LOCATION = Platform.select({
  ios: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  android: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
});
const IS_ANDROID = Platform.OS === 'android';
// Asked for both, Android lets the user choose. The approximate one is enough.
const ASKED_FOR = IS_ANDROID
  ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, LOCATION]
  : [LOCATION];
// Without a network to help it, a first fix from the satellites is slow.
const BY_GPS = { enableHighAccuracy: true, timeout: 45_000 };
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

async function askForLocation() {
  // Someone who chose "approximate" is not asked again.
  return (await check(LOCATION)) === RESULTS.GRANTED
    ? RESULTS.GRANTED
    : (await requestMultiple(ASKED_FOR))[LOCATION];
}

// Android reads one source at a time: GPS fails indoors, and the network without a signal.
const firstFix = () =>
  Promise.any([
    readPosition(Geolocation, BY_GPS),
    readPosition(Geolocation),
  ]).catch(({ errors }) => Promise.reject(errors[0]));

/** Prompts if need be. Rejects with the code 'denied' or 'unavailable'. */
export async function currentPosition({ triesGps } = {}) {
  const status = await askForLocation();
  if (status === RESULTS.GRANTED) {
    return triesGps && IS_ANDROID ? firstFix() : readPosition(Geolocation);
  }
  if (status === RESULTS.BLOCKED && IS_ANDROID) {
    await AsyncStorage.setItem(BLOCKED, '1');
  }
  throw deviceError(status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied');
}
