import { track } from '../service/usage';

/** Gives `track(name)` for the names in USAGE_EVENTS. It does nothing without consent. */
export const useTrack = () => track;
