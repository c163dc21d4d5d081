import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Icon, label and `value` or `children` on the right. `labelWraps` keeps a short value beside a
 * long label, and `last` drops the hairline under the row.
 */
export default function Row({
  icon,
  label,
  labelWraps,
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
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text
              variant="row"
              color={destructive ? 'destructive' : plainColor}
              style={labelWraps ? styles.wrappingLabel : styles.label}
            >
              {label}
            </Text>
            {value !== undefined && (
              <Text variant="rowStrong" color={valueColor} style={styles.value}>
                {value}
              </Text>
            )}
          </View>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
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
  texts: { flex: 1 },
  // A value that does not fit beside its label goes under it.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { maxWidth: '100%' },
  wrappingLabel: { flexGrow: 1, flexBasis: '60%' },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
});
