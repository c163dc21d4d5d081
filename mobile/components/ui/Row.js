import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Icon, label and `value` or `children` on the right. `last` drops the hairline under it. */
export default function Row({
  icon,
  label,
  detail,
  value,
  valueColor,
  onPress,
  destructive,
  last,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const plainColor = value === undefined ? 'body' : 'secondary';
  return (
    <Container {...props} {...(onPress && { onPress })} style={styles.row}>
      {icon && <Icon name={icon} color={destructive ? 'destructive' : 'brand'} />}
      <View style={[styles.content, !last && styles.hairline]}>
        <View style={[styles.label, value === undefined && styles.alone]}>
          <Text variant="row" color={destructive ? 'destructive' : plainColor}>
            {label}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {value !== undefined && (
          <Text variant="rowStrong" color={valueColor} style={styles.value}>
            {value}
          </Text>
        )}
        {children}
        {onPress && <Icon name="chevron-right" color="outline" />}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.field },
  content: {
    flex: 1,
    minHeight: sizes.input,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  hairline: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  label: { flexGrow: 1, maxWidth: '64%' },
  alone: { flex: 1, maxWidth: '100%' },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
