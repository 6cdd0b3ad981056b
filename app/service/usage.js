import { onAccountChange } from '../context/session';
import { useUsageStore } from '../context/usage';
import { trackingStatus } from '../device/tracking';
import { api } from './api';

export const systemAllows = status =>
  status === 'granted' || status === 'no_prompt';

export const setConsent = agreed =>
  useUsageStore.setState({ agreed, installId: null });

function installId() {
  if (!useUsageStore.getState().installId) {
    const bytes = globalThis.crypto.getRandomValues(new Uint8Array(16));
    const digits = Array.from(bytes, byte =>
      byte.toString(16).padStart(2, '0'),
    );
    useUsageStore.setState({ installId: digits.join('') });
  }
  return useUsageStore.getState().installId;
}

async function sendIfAgreed(event) {
  if (!useUsageStore.getState().agreed) {
    return;
  }
  // Consent can be withdrawn in the phone's settings at any time.
  if (!systemAllows(await trackingStatus())) {
    setConsent(false);
  } else if (useUsageStore.getState().agreed) {
    await api.post('/usage', { ...event, installId: installId() });
  }
}

/** Sends one of USAGE_EVENTS if the user has agreed. One that fails is not worth a retry. */
export const track = (name, { screen } = {}) =>
  sendIfAgreed({ name, screen }).catch(() => {});

/** Keeps one account's events apart from the next one's. Returns the way to stop. */
export const separateAccounts = () =>
  onAccountChange((userId, previousUserId) => {
    if (previousUserId) {
      useUsageStore.setState({ installId: null });
    }
  });
