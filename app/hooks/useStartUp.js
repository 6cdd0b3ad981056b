import { useEffect, useState } from 'react';
import { restoreDevice, startServices } from '../service/startUp';

/** True once the stored settings, sign-in and cached pages are read. */
export function useStartUp() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    restoreDevice().then(() => setReady(true));
  }, []);
  useEffect(() => (ready ? startServices() : undefined), [ready]);
  return ready;
}
