import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant`: `plain`, `raised` (white, over a map), `grey` or `filled`. */
export default function IconButton({
  icon,
  variant = 'plain',
  color = 'wordmark',
  style,
  ...props
}) {
  return (
    <Touchable {...props} style={[styles.base, styles[variant], style]}>
      <Icon name={icon} size={24} color={variant === 'filled' ? 'onBrand' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.page, ...shadows.button },
  grey: { backgroundColor: colors.input },
  filled: { backgroundColor: colors.brand },
});
