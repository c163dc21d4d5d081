import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import Touchable from './Touchable';

/** `rows` is for a card of Rows, which bring their own padding. A pressable card holds no buttons. */
export default function Card({ rows, onPress, style, ...props }) {
  const cardStyle = [styles.card, rows ? styles.rows : styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} {...props} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.page, borderRadius: radii.card, ...shadows.card },
  padded: { padding: spacing.card, gap: spacing.field },
  rows: { paddingHorizontal: spacing.card, paddingVertical: spacing.xs },
});
