import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TEXT_COLORS = {
  primary: 'onBrand',
  secondary: 'brand',
  plain: 'brand',
  destructive: 'destructive',
};

/** `writes` marks an action that needs the server, and so is disabled while offline. */
export default function Button(props) {
  const {
    title,
    variant = 'primary',
    icon,
    busy,
    disabled,
    writes,
    compact,
    grow,
    style,
    onPress,
    label,
  } = props;
  const isOnline = useOnline();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      label={label ?? title}
      aria-busy={busy}
      disabled={Boolean(disabled || busy || (writes && !isOnline))}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], compact && styles.compact, grow && styles.grow, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={compact ? 'bodyStrong' : 'rowStrong'}
        color={color}
        center
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  primary: { backgroundColor: colors.brand, ...shadows.button },
  secondary: { borderWidth: 1.5, borderColor: colors.brand },
  compact: { minHeight: sizes.touch, paddingHorizontal: spacing.card },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  title: { flexShrink: 1, minWidth: 0 },
});
