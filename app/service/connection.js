import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOnline, useConnectionStore } from '../context/connection';
import { send } from './http';

const PROBE_EVERY_MS = 4000;

// The phone's own check would call a third party; our server's answers tell more.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Follows the network and the app's return to the front. Returns the way to stop. */
export function watchConnection() {
  let probing = false;
  async function probe() {
    const { connected, reachable } = useConnectionStore.getState();
    if (connected && !reachable && !probing) {
      probing = true;
      // Sending records the outcome, whichever it is.
      await send({ url: '/health' }).catch(() => {});
      probing = false;
    }
  }

  const timer = setInterval(probe, PROBE_EVERY_MS);
  const stopStore = useConnectionStore.subscribe(state =>
    onlineManager.setOnline(isOnline(state)),
  );
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ connected: isConnected !== false });
    probe();
  });
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      // iOS reports no change of network while the app is in the background.
      NetInfo.refresh();
    }
  });

  return () => {
    clearInterval(timer);
    stopStore();
    stopNetwork();
    appState.remove();
  };
}
