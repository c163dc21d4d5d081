import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

/** A white pill that floats over the map. */
export default function MapButton({ icon, title, onPress }) {
  return (
    <Touchable label={title} style={styles.pill} onPress={onPress}>
      <Icon name={icon} size={18} />
      <Text variant="captionStrong" color="brand" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.field + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
    ...shadows.button,
  },
  title: { flexShrink: 1 },
});
