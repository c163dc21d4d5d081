import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** A labelled switch. The whole line is its target. */
export default function Toggle({ label, hint, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={styles.text}>
        <Text variant="row">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.input, flexDirection: 'row', alignItems: 'center', gap: spacing.field },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.page },
});
