import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '../../hooks/useOnline';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** True while this screen is before the user's eyes and the server can be told so. */
export function useIsWatching() {
  const inForeground = useSyncExternalStore(subscribe, isInForeground);
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  return inForeground && isFocused && isOnline;
}
