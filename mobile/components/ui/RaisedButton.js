import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A white pill that floats over a map, or in the header. */
export default function RaisedButton({ icon, title, onPress }) {
  return (
    <Touchable label={title} style={styles.pill} onPress={onPress}>
      <Icon name={icon} size={18} />
      <Text variant="captionStrong" color="brand" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.field,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
    ...shadows.button,
  },
  title: { flexShrink: 1 },
});
