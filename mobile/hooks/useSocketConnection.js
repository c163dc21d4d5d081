import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { accountApi } from '../store/accountApi';
import { socketChanged } from '../store/connectionSlice';
import { selectToken, sessionEnded } from '../store/sessionSlice';
import { socket } from '../utils/socket';

/** Keeps the socket open for the signed-in user, and the store told of whether it is. */
export function useSocketConnection() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);

  useEffect(() => {
    const handlers = {
      connect: () => dispatch(socketChanged(true)),
      connect_error: (error) =>
        dispatch(error.message === 'unauthenticated' ? sessionEnded() : socketChanged(false)),
      disconnect(reason) {
        dispatch(socketChanged(false));
        // The server hangs up when a session ends; the 401 that this gets returns to Welcome.
        if (reason === 'io server disconnect') {
          dispatch(
            accountApi.endpoints.me.initiate(undefined, { forceRefetch: true, subscribe: false }),
          );
        }
      },
    };
    for (const [event, handler] of Object.entries(handlers)) socket.on(event, handler);
    socket.auth = { token };
    socket.connect();
    return () => {
      for (const [event, handler] of Object.entries(handlers)) socket.off(event, handler);
      socket.disconnect();
    };
  }, [dispatch, token]);
}
