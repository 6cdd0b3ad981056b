import { useEffect, useReducer } from 'react';

/** Counts down to a time, and stays at 0. */
export function useSecondsUntil(time) {
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  const seconds = Math.max(
    0,
    Math.ceil((new Date(time).getTime() - Date.now()) / 1000),
  );
  const running = seconds > 0;
  useEffect(() => {
    const timer = running && setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [running]);
  return seconds;
}
