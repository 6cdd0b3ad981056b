import { persistedStore } from './persistedStore';

export const useUsageStore = persistedStore('usage', () => ({
  // Null until the user has been asked.
  agreed: null,
  // Made for the first event that is sent, and dropped with the consent.
  installId: null,
  firstUsedAt: null,
}));
