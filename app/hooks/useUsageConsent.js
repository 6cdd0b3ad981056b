import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { DAY } from '../../rules/limits';
import { useUsageStore } from '../context/usage';
import { requestTracking } from '../device/tracking';
import {
  separateAccounts,
  setConsent,
  systemAllows,
  track,
} from '../service/usage';

/** For the switch in Settings. `choose` answers false if the phone forbids tracking. */
export function useUsageConsent() {
  const agreed = useUsageStore(usage => usage.agreed === true);
  async function choose(wanted) {
    const allowed = !wanted || systemAllows(await requestTracking());
    setConsent(wanted && allowed);
    return allowed;
  }
  return { agreed, choose };
}

function isTimeToAsk() {
  const { agreed, firstUsedAt } = useUsageStore.getState();
  return agreed === null && Date.now() - firstUsedAt >= DAY;
}

async function askForConsent(askInApp) {
  // Asked once: leaving the app without an answer counts as no.
  setConsent(false);
  const status = await requestTracking();
  setConsent(status === 'no_prompt' ? await askInApp() : status === 'granted');
}

/**
 * Mounted once. Counts screen views, and asks for consent when someone who has had
 * the app for a day comes back to the feed. `askInApp` serves where the system has no prompt.
 */
export function useUsageTracking(askInApp) {
  const navigation = useNavigation();
  useEffect(separateAccounts, []);
  useEffect(() => {
    useUsageStore.setState(usage => ({
      firstUsedAt: usage.firstUsedAt ?? Date.now(),
    }));
    let shown;
    function noteScreen() {
      const route = navigation.isReady() && navigation.getCurrentRoute();
      if (!route || route.key === shown) {
        return;
      }
      if (shown && route.name === 'Feed' && isTimeToAsk()) {
        askForConsent(askInApp);
      }
      shown = route.key;
      track('screen_view', { screen: route.name });
    }
    noteScreen();
    return navigation.addListener('state', noteScreen);
  }, [navigation, askInApp]);
}
