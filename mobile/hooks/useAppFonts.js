import { useFonts } from 'expo-font';
import { fonts } from '../theme';

// Each weight by its path: a package's root would ship all of them.
const FONT_FILES = {
  [fonts.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [fonts.semibold]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [fonts.bold]: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  [fonts.wordmark]: require('@expo-google-fonts/advent-pro/600SemiBold/AdventPro_600SemiBold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** True once the fonts have loaded, or failed to, when the system's own will do. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || Boolean(error);
}
