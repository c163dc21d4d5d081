import { useEffect } from 'react';
import { socket } from '../utils/socket';
import { useLatest } from './useLatest';

export function useSocketEvent(event, handler) {
  const latest = useLatest(handler);
  useEffect(() => {
    const listener = (...args) => latest.current(...args);
    socket.on(event, listener);
    return () => socket.off(event, listener);
  }, [event, latest]);
}
