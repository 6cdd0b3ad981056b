import { usesMetric } from '../device/locale';
import { persistedStore } from './persistedStore';

export const useSettingsStore = persistedStore('settings', set => ({
  units: usesMetric() ? 'km' : 'mi',
  // Null follows the phone's region.
  currency: null,
  appearance: 'system',
  update: changes => set(changes),
}));
