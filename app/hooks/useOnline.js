import { isOnline, useConnectionStore } from '../context/connection';

/** False with no network, and from a failed or stalled request until the server answers again. */
export const useOnline = () => useConnectionStore(isOnline);
