import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs a stable `action` now, and each time the app returns to the foreground. */
export function useOnForeground(action) {
  useEffect(() => {
    action();
    const listener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        action();
      }
    });
    return () => listener.remove();
  }, [action]);
}
