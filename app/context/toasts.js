import { create } from 'zustand';

/** The `toast` that is showing, and the `hosts` that could draw it, topmost last. */
export const useToastStore = create(() => ({ toast: null, hosts: [] }));
