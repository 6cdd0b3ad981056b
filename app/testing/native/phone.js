// What a test can do to the phone that the app runs on.
import { resetState, state } from './state';
import { system } from './system';

const cutConnections = () => [...state.connections].forEach(cut => cut());

/** `status` is 'granted', 'denied', 'undecided' or 'unavailable'. */
const permissionSetter =
  name =>
  (status, { answer = 'granted' } = {}) => {
    state.permissions[name] = status;
    state.promptAnswers[name] = answer;
  };

export const phone = {
  ...system,
  setLocationPermission: permissionSetter('location'),
  setCameraPermission: permissionSetter('camera'),
  setTrackingPermission: permissionSetter('tracking'),

  /** `{lat, lng}`, or null for no fix. */
  setPosition(position) {
    state.position = position;
  },

  /** With `unheard`, as iOS does to an app in the background. */
  setOnline(online, { unheard = false } = {}) {
    state.online = online;
    if (!online) {
      cutConnections();
    }
    if (!unheard) {
      state.networkListeners.forEach(listener => listener());
    }
  },

  setLocale(languageTag, { metric = true } = {}) {
    Object.assign(state, { locale: languageTag, metric });
  },

  /** Adds to what the next picker returns. With nothing queued, the user cancels. */
  queuePickedPhotos(count, look = {}) {
    const photo = { width: 800, height: 600, format: 'jpeg', ...look };
    state.pickedPhotos.push(...Array(count).fill(photo));
  },

  /** Keeps the picker from answering. Gives the way to let it. */
  holdPicker() {
    let release;
    state.pickerHeld = new Promise(resolve => (release = resolve));
    return release;
  },

  /** What Google or Apple hand over or throw next. With null, the user cancels. */
  setSocialToken(token) {
    state.socialToken = token;
  },

  /** From now on the phone refuses to store anything. */
  fillStorage() {
    state.storageFull = true;
  },

  sharedLinks: () => state.shared,
  timesSettingsOpened: () => state.settingsOpened,

  /** A new phone: online, permissions granted, nothing stored. */
  reset() {
    cutConnections();
    resetState();
    phone.setOnline(true);
  },
};
