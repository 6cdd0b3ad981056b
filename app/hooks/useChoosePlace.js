import { useTranslation } from 'react-i18next';
import { useLocationStore } from '../context/location';

/** Gives `choosePlace(mode, place, radius?)`, which makes it the active place. */
export function useChoosePlace() {
  const { t } = useTranslation();
  const choose = useLocationStore(state => state.choose);
  return (mode, { count, distanceKm, ...place }, radius) =>
    choose(mode, { name: t('place.nearMe'), ...place }, radius);
}
