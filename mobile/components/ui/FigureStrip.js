import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import Text from './Text';

/** `figures`: `[{value, label}]`. */
export default function FigureStrip({ figures }) {
  return (
    <View style={styles.strip}>
      {figures.map(({ value, label }) => (
        <View key={label} style={styles.figure}>
          <Text variant="figure" center>
            {value}
          </Text>
          <Text variant="small" center>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.field,
    borderRadius: radii.small,
    backgroundColor: colors.panel,
  },
  figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
