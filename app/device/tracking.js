import {
  getTrackingStatus,
  requestTrackingPermission,
} from 'react-native-tracking-transparency';

const STATUSES = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undecided',
  unavailable: 'no_prompt',
};

export const trackingStatus = async () => STATUSES[await getTrackingStatus()];

/** Shows the system's prompt, where there is one, and gives the new status. */
export const requestTracking = async () =>
  STATUSES[await requestTrackingPermission()];
