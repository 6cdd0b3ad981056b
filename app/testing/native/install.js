// Replaces each native library, so that the app's own code all runs.
/* global jest, afterAll */
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import './hermes';
import '../../config/polyfills';
import { networkGlobals } from './network';
import { phone } from './phone';
import { installSystem } from './system';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { state } = require('./state');
  if (!state.storage) {
    state.storage = require('@react-native-async-storage/async-storage/jest');
    const storage = state.storage.default;
    const write = storage.setItem.bind(storage);
    storage.setItem = (key, text) =>
      state.storageFull
        ? Promise.reject(new Error('The disk is full'))
        : write(key, text);
  }
  return state.storage;
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./network').netInfo,
);
jest.mock('react-native-permissions', () => require('./permissions'));
jest.mock('react-native-maps', () => require('./maps'));
jest.mock('react-native-image-picker', () => require('./pictures').imagePicker);
jest.mock('react-native-compressor', () => require('./pictures').compressor);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./pictures').fileSystem,
);
jest.mock('react-native-keychain', () => require('./services').keychain);
jest.mock(
  '@react-native-community/geolocation',
  () => require('./services').geolocation,
);
jest.mock('react-native-share', () => require('./services').share);
jest.mock('react-native-localize', () => require('./services').localize);
jest.mock(
  'react-native-tracking-transparency',
  () => require('./services').tracking,
);
jest.mock(
  '@react-native-google-signin/google-signin',
  () => require('./services').google,
);
jest.mock(
  '@invertase/react-native-apple-authentication',
  () => require('./services').apple,
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

Object.assign(globalThis, networkGlobals);
installSystem();
require('react-native').NativeModules.FastImageView = {
  clearDiskCache: jest.fn(async () => {}),
};

// A dropdown opens only once it knows where it is.
nativeMethods.measureInWindow.mockImplementation(report =>
  report(0, 0, 300, 44),
);

afterAll(phone.reset);
