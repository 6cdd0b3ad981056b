// react-native-permissions
/* global jest */
import { Platform } from 'react-native';
import { state } from './state';

export const { PERMISSIONS, RESULTS } = jest.requireActual(
  'react-native-permissions/mock',
);

const STATUSES = {
  granted: RESULTS.GRANTED,
  denied: RESULTS.BLOCKED,
  undecided: RESULTS.DENIED,
  unavailable: RESULTS.UNAVAILABLE,
};

const nameOf = permission =>
  permission.includes('LOCATION') ? 'location' : 'camera';

/** Shows the system's prompt if the user has not answered it yet. */
export function prompt(name) {
  if (state.permissions[name] === 'undecided') {
    state.permissions[name] = state.promptAnswers[name];
  }
  return state.permissions[name];
}

export async function check(permission) {
  const status = STATUSES[state.permissions[nameOf(permission)]];
  // Android admits to "blocked" only when asked.
  return Platform.OS === 'android' && status === RESULTS.BLOCKED
    ? RESULTS.DENIED
    : status;
}

export const request = async permission => STATUSES[prompt(nameOf(permission))];

export const requestMultiple = async permissions =>
  Object.fromEntries(
    await Promise.all(permissions.map(async one => [one, await request(one)])),
  );

export async function openSettings() {
  state.settingsOpened += 1;
}
