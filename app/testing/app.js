/* global jest */
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

// These hold React's or the phone's state. All else loads afresh at each launch.
const KEPT_LOADED = [
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-gesture-handler',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  '@react-navigation/native',
  '@react-navigation/stack',
  '@react-navigation/bottom-tabs',
  'zod',
];
for (const name of KEPT_LOADED) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

// The cache's clean-up timers must not keep Jest running.
const BACKGROUND_TIMERS = {
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  setInterval: (run, ms) => setInterval(run, ms).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
};

/** Runs `load`, whose `require` calls get new copies of the app's modules, as after a restart. */
export function loadAfresh(load) {
  let loaded;
  jest.isolateModules(() => {
    require('@tanstack/react-query').timeoutManager.setTimeoutProvider(
      BACKGROUND_TIMERS,
    );
    loaded = load();
  });
  return loaded;
}

let running = null;

export function quitApp() {
  running?.unmount();
  running = null;
}

/**
 * Starts the whole app on what the phone has stored; a second call is a restart.
 * `user` comes from `server.signUp()`, and `link` is a path such as `/l/12`.
 */
export async function launchApp({
  user,
  place,
  mode = 'trip',
  radius,
  link,
} = {}) {
  quitApp();
  const { App, startSession, useLocationStore } = loadAfresh(() => ({
    App: require('../App').default,
    ...require('../service/session'),
    ...require('../context/location'),
  }));
  if (user) {
    await startSession(user);
  }
  if (place) {
    useLocationStore.getState().choose(mode, place, radius);
  }
  Linking.getInitialURL.mockResolvedValue(link ? `kitegear:/${link}` : null);
  running = render(<App />);
  await screen.findAllByRole('button');
}
