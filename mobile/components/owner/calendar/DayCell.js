import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, sizes, spacing } from '../../../theme';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import TimeBar from '../hours/TimeBar';
import { hoursText } from '../hours/hoursText';

export default function DayCell({ day, today, selected, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, visits, isBlocked } = day;
  const label = [
    format.date(date),
    isBlocked ? t('owner.calendar.legend.blocked') : hoursText(t, day.hours),
    visits.length > 0 && t('owner.calendar.visits', { count: visits.length }),
  ];
  const color = date < today || isBlocked ? 'secondary' : 'title';

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      aria-current={selected && 'date'}
      onPress={onPress}
      style={[styles.cell, isBlocked && styles.blocked, selected && styles.selected]}
    >
      <Text
        center
        variant={visits.length > 0 || date === today ? 'bodyStrong' : 'body'}
        color={date === today ? 'brand' : color}
        maxFontSizeMultiplier={1.6}
        style={isBlocked && styles.struck}
      >
        {Number(date.slice(8))}
      </Text>
      <TimeBar range={day.range} layers={day.layers} height={6} />
      {visits.length > 0 && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.input,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.page,
  },
  blocked: { backgroundColor: colors.errorTint },
  selected: { borderColor: colors.brand },
  struck: { textDecorationLine: 'line-through' },
  dot: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
});
