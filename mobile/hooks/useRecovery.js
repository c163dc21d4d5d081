import NetInfo from '@react-native-community/netinfo';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SERVER_URL } from '../platform/serverUrl';
import { accountApi } from '../store/accountApi';
import { api } from '../store/api';
import { requestFailed, selectTrouble } from '../store/connectionSlice';
import { socket } from '../utils/socket';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 30_000;

// Its default check calls Google. Ours is the only server whose reach matters.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/healthz`, reachabilityShouldRun: () => false });

/** Asks whether the server answers again, and if it does, reconnects and refetches. */
export function useRetry() {
  const dispatch = useDispatch();
  return useCallback(async () => {
    const options = { forceRefetch: true, subscribe: false };
    const { isError } = await dispatch(accountApi.endpoints.health.initiate(undefined, options));
    if (isError) return;
    if (socket.auth?.token && !socket.connected) socket.disconnect().connect();
    dispatch(api.internalActions.onOnline());
  }, [dispatch]);
}

/** Refetches on return to the foreground, and keeps trying, ever slower, while there is trouble. */
export function useRecovery() {
  const dispatch = useDispatch();
  const inTrouble = Boolean(useSelector(selectTrouble));
  const retry = useRetry();

  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(api.internalActions.onFocus());
    });
    let wasConnected = true;
    const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) dispatch(requestFailed('offline'));
      else if (!wasConnected) retry();
      wasConnected = isConnected !== false;
    });
    return () => {
      foreground.remove();
      stopWatching();
    };
  }, [dispatch, retry]);

  useEffect(() => {
    if (!inTrouble) return undefined;
    let timer;
    const schedule = (delayMs) => {
      timer = setTimeout(() => {
        retry();
        schedule(Math.min(delayMs * 2, LONGEST_RETRY_MS));
      }, delayMs);
    };
    schedule(FIRST_RETRY_MS);
    return () => clearTimeout(timer);
  }, [inTrouble, retry]);
}
