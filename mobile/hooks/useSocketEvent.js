import { useEffect, useRef } from 'react';
import { socket } from '../utils/socket';

export function useSocketEvent(event, handler) {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => {
    const listener = (...args) => latest.current(...args);
    socket.on(event, listener);
    return () => socket.off(event, listener);
  }, [event]);
}
