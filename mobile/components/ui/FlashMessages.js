import { StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, type } from '../../theme';

export default function FlashMessages() {
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage
      position="top"
      floating
      duration={3000}
      statusBarHeight={top}
      style={styles.message}
      titleStyle={styles.title}
      titleProps={{ role: 'alert' }}
    />
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.sm, borderRadius: radii.card },
  title: { ...type.bodyStrong, color: colors.onBrand },
});
