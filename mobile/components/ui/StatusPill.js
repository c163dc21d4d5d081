import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';

export default function StatusPill({ text, tone = 'neutral', icon }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  text: { flexShrink: 1 },
});
