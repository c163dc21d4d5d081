import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';

const LOOKS = {
  paid: { fill: colors.brand, text: 'onBrand' },
  free: { fill: colors.success, text: 'onBrand' },
  miss: { fill: colors.page, text: 'secondary' },
};

/** A bubble with a tail. `look` is `paid`, `free` or `miss`. */
export default function PricePin({ text, icon, look = 'paid', selected }) {
  const { fill, text: color } = LOOKS[look];
  const paint = { backgroundColor: fill, borderColor: selected ? colors.wordmark : colors.pinRim };
  return (
    <View style={styles.pin}>
      <View style={[styles.bubble, selected && styles.selected, paint]}>
        {icon && <Icon name={icon} size={selected ? 17 : 14} color={color} />}
        {text && (
          <Text
            variant={selected ? 'bodyStrong' : 'captionStrong'}
            color={color}
            maxFontSizeMultiplier={1.3}
          >
            {text}
          </Text>
        )}
      </View>
      <View style={[styles.tail, paint]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    paddingBottom: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
    ...shadows.button,
  },
  selected: { paddingHorizontal: spacing.field, paddingVertical: 6 },
  tail: {
    width: 11,
    height: 11,
    marginTop: -7,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderBottomRightRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
});
