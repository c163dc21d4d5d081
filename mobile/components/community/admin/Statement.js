import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import Text from '../../ui/Text';

/** Someone's own words, under a label that says whose. */
export default function Statement({ label, text }) {
  if (!text) return null;
  return (
    <View style={styles.panel}>
      <Text variant="captionStrong">{label}</Text>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.field,
    borderRadius: radii.small,
    backgroundColor: colors.panel,
  },
});
