import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const fresh = () => ({
  permissions: { location: 'granted', camera: 'granted', tracking: 'denied' },
  promptAnswers: {},
  position: { lat: 36.0143, lng: -5.6044 },
  online: true,
  storageFull: false,
  locale: 'en-GB',
  metric: true,
  screenReader: false,
  pickedPhotos: [],
  pickerHeld: null,
  socialToken: null,
  keychain: new Map(),
  shared: [],
  settingsOpened: 0,
});

// Global, because a phone outlives its app: jest.resetModules() is a restart.
export const state = (globalThis.fakePhone ??= {
  ...fresh(),
  folder: mkdtempSync(path.join(tmpdir(), 'kitegear-phone-')),
  networkListeners: new Set(),
  connections: new Set(),
});

export function resetState() {
  Object.assign(state, fresh());
  state.storage?.default.clear();
  rmSync(state.folder, { recursive: true, force: true });
}
