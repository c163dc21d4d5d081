import { StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, type } from '../../theme';

export default function FlashMessages() {
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage
      position="top"
      floating
      // The end of one message's exit would wipe out a message that came during it.
      animated={false}
      duration={3000}
      statusBarHeight={top}
      style={styles.message}
      titleStyle={styles.title}
      titleProps={{ role: 'alert' }}
    />
  );
}

const styles = StyleSheet.create({
  // Below the header, so that Back stays within reach.
  message: { marginTop: sizes.header, minHeight: 0, borderRadius: radii.card },
  title: { ...type.bodyStrong, color: colors.onBrand },
});
