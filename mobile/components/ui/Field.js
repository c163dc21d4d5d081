import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { reasonText } from '../../utils/feedback';
import Text from './Text';

/** A visible label over any control, and under it a hint or the text of a `reason` code. */
export default function Field({ label, hint, reason, grow, children }) {
  return (
    <View style={[styles.field, grow && styles.grow]}>
      {label ? <Text variant="captionStrong">{label}</Text> : null}
      {children}
      {reason ? (
        <Text role="alert" variant="caption" color="errorText">
          {reasonText(reason)}
        </Text>
      ) : null}
      {hint && !reason ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  grow: { flex: 1, alignSelf: 'flex-start' },
});
