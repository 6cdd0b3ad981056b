import { useMemo } from 'react';
import { useLocationStore } from '../context/location';

/** Where the user is looking. `area` goes into a query; it is empty for worldwide. */
export function useActivePlace() {
  const { mode, place, radius } = useLocationStore();
  return useMemo(
    () => ({
      mode,
      place,
      radius,
      area: place ? { lat: place.lat, lng: place.lng, radius } : {},
    }),
    [mode, place, radius],
  );
}
