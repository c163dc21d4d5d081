import { useEffect, useRef } from 'react';

/** A ref to the newest `value`, for listeners and effects that must not restart when it changes. */
export function useLatest(value) {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
