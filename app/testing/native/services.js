// The small native libraries, each with the calls that the app makes.
import { Platform } from 'react-native';
import { prompt } from './permissions';
import { state } from './state';

export const keychain = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: async ({ service }) =>
    state.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    state.keychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => state.keychain.delete(service),
};

export const geolocation = {
  setRNConfiguration() {},
  async getCurrentPosition(onFix, onError, { enableHighAccuracy }) {
    const needsSignal = Platform.OS === 'android' && !enableHighAccuracy;
    if (state.permissions.location !== 'granted') {
      onError({ code: 1 });
    } else if (!state.position || (needsSignal && !state.online)) {
      onError({ code: 2 });
    } else {
      onFix({
        coords: { latitude: state.position.lat, longitude: state.position.lng },
      });
    }
  },
};

export const share = {
  async open({ title, url }) {
    state.shared.push({ title, url });
    return { success: true, message: '' };
  },
};

export const localize = {
  getLocales() {
    const [languageCode, countryCode] = state.locale.split('-');
    return [
      { languageTag: state.locale, languageCode, countryCode, isRTL: false },
    ];
  },
  usesMetricSystem: () => state.metric,
};

const TRACKING = {
  granted: 'authorized',
  denied: 'denied',
  undecided: 'not-determined',
};
const onIos = read => async () =>
  Platform.OS === 'ios' ? TRACKING[read()] : 'unavailable';

export const tracking = {
  getTrackingStatus: onIos(() => state.permissions.tracking),
  requestTrackingPermission: onIos(() => prompt('tracking')),
};

function socialToken() {
  if (state.socialToken instanceof Error) {
    throw state.socialToken;
  }
  return state.socialToken;
}

export const google = {
  GoogleSignin: {
    configure() {},
    hasPlayServices: async () => true,
    signOut: async () => null,
    clearCachedAccessToken: async () => null,
    signIn: async () =>
      socialToken()
        ? { type: 'success', data: { idToken: state.socialToken.token } }
        : { type: 'cancelled', data: null },
  },
};

export const apple = {
  appleAuth: {
    isSupported: Platform.OS === 'ios',
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    async performRequest() {
      if (!socialToken()) {
        throw Object.assign(new Error('Cancelled'), { code: '1001' });
      }
      return {
        identityToken: state.socialToken.token,
        nonce: state.socialToken.nonce,
      };
    },
  },
};
