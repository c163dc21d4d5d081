import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A `button` by default; a `checkbox` or `radio` tells assistive technology if it is selected. */
export default function Chip({ title, icon, selected = false, role = 'button', label, ...props }) {
  const color = selected ? 'onBrand' : 'body';
  return (
    <Touchable
      role={role}
      label={label ?? title}
      aria-checked={role === 'button' ? undefined : selected}
      {...props}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={selected ? color : 'brand'} />}
        <Text variant="captionStrong" color={color} style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    borderRadius: radii.modal,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  title: { flexShrink: 1 },
});
