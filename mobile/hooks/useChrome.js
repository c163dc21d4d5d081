import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme';
import { useOnline } from './useOnline';

const BANNER_ROOM = 76;

/** How much of the top and bottom the floating header, tab bar and offline banner cover. */
export function useChrome() {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isOnline = useOnline();
  const tabRoom = sizes.tabBarLift + sizes.tabBar + (isOnline ? 0 : BANNER_ROOM);
  return { isTab, top: insets.top + sizes.header, bottom: insets.bottom + (isTab ? tabRoom : 0) };
}
