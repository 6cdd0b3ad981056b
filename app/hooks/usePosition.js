import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { currentPosition, locationPermission } from '../device/position';
import { refreshNearMe } from '../service/nearMe';
import { useOnForeground } from './useOnForeground';
import { useNamePoint } from './usePlaceSearch';

/** `locate(onFound)` finds the phone's position as a place, asking for permission if need be. */
export function usePosition({ exact } = {}) {
  const [denied, setDenied] = useState(false);
  const namePoint = useNamePoint({ exact });
  const checkPermission = useCallback(
    async () => setDenied((await locationPermission()) === 'denied'),
    [],
  );
  useOnForeground(checkPermission);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () =>
      namePoint(await currentPosition({ triesGps: true })),
    onError: checkPermission,
  });
  return {
    denied,
    isLocating: isPending,
    /** 'denied' or 'unavailable', if the last try failed. */
    failure: error?.code,
    locate: onFound =>
      mutate(undefined, { onSuccess: place => onFound(place) }),
  };
}

export const useKeepNearMeFresh = () => useOnForeground(refreshNearMe);
