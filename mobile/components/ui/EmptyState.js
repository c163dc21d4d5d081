import { StyleSheet, View } from 'react-native';
import { brandAlpha, radii, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** `children` is the one button that says what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={[styles.disc, styles.outer]}>
        <View style={[styles.disc, styles.inner]}>
          <Icon name={icon} size={40} />
        </View>
      </View>
      <Text variant="title" center heading>
        {title}
      </Text>
      <Text color="secondary" center style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.card,
  },
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  outer: { width: 112, height: 112, marginBottom: spacing.sm, backgroundColor: brandAlpha(0.08) },
  inner: { width: 80, height: 80, backgroundColor: brandAlpha(0.12) },
  message: { maxWidth: 320, marginBottom: spacing.field },
});
