import { RefreshControl } from 'react-native';
import { colors } from '../theme';
import { useAction } from './useAction';
import { useChrome } from './useChrome';

/** Pull to refresh, whose spinner shows for the user's own pull and not for background refetches. */
export function useRefresh(onRefresh) {
  const { run, busy } = useAction(() => onRefresh());
  const { top } = useChrome();
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={run}
      progressViewOffset={top}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
