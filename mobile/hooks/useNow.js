import { useEffect, useReducer } from 'react';
import { now } from '../utils/serverClock';

/** The server's time, rendered again at this interval. */
export function useNow(intervalMs = 30_000) {
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now();
}
