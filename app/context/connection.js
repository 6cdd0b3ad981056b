import { create } from 'zustand';

/** `connected` is what the phone says; `reachable` is how the last request went. */
export const useConnectionStore = create(() => ({
  connected: true,
  reachable: true,
}));

export const isOnline = ({ connected, reachable }) => connected && reachable;
