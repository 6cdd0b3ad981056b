import { AppState } from 'react-native';
import { HOUR } from '../../rules/limits';
import { useConnectionStore } from '../context/connection';
import { useDraftStore } from '../context/drafts';
import { sendDraft } from './sendDraft';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 30_000;

/**
 * Publishes queued drafts, oldest first, and tells `onOutcome(draft, outcome)` how each
 * try went. Returns the way to stop.
 */
export function runDraftQueue(onOutcome) {
  // By draft id: `{failures, until}`.
  const pauses = new Map();
  let timer;
  let busy = false;
  let stopped = false;

  function pause({ id }, error) {
    const failures = pauses.get(id)?.failures ?? 0;
    const backoff = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
    const limitEnds = error.retryAt ? Date.parse(error.retryAt) : 0;
    pauses.set(id, {
      failures: failures + 1,
      until: Math.max(Date.now() + backoff, limitEnds),
    });
  }

  async function send(draft) {
    busy = true;
    const outcome = await sendDraft(draft.id);
    if (outcome.error) {
      pause(draft, outcome.error);
    }
    busy = false;
    if (!stopped) {
      onOutcome(draft, outcome);
      advance();
    }
  }

  function advance() {
    clearTimeout(timer);
    if (busy || !useConnectionStore.getState().connected) {
      return;
    }
    const { drafts, forms } = useDraftStore.getState();
    const waitOf = ({ id }) => (pauses.get(id)?.until ?? 0) - Date.now();
    const queued = Object.values(drafts)
      .filter(({ id, state }) => state === 'queued' && !forms[id])
      .sort((a, b) => a.updatedAt - b.updatedAt);
    const due = queued.find(draft => waitOf(draft) <= 0);
    if (due) {
      send(due);
    } else if (queued.length > 0) {
      timer = setTimeout(advance, Math.min(HOUR, ...queued.map(waitOf)));
    }
  }

  // Also for drafts over the daily limit: the server's clock decides, not the phone's.
  function tryAllNow() {
    pauses.clear();
    advance();
  }

  const stopDrafts = useDraftStore.subscribe(advance);
  const stopConnection = useConnectionStore.subscribe((now, before) => {
    if (now.connected && !before.connected) {
      tryAllNow();
    }
  });
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      tryAllNow();
    }
  });
  advance();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopDrafts();
    stopConnection();
    appState.remove();
  };
}
