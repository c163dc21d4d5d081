import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';

const ICONS = {
  brand: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  waiting: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted strip with one message. `children` stand under it, as a button does. */
export default function Notice({ text, tone = 'brand', icon = ICONS[tone], children }) {
  const { color, tint } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.strip, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        <Text style={{ color }}>{text}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.field,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: spacing.sm },
});
