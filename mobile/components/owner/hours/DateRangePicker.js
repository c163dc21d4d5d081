import { addMonths } from '@naboplass/domain/periods';
import { osloDate } from '@naboplass/domain/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { colors, radii, sizes, spacing } from '../../../theme';
import MonthGrid from '../../ui/MonthGrid';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

export const MONTHS_AHEAD = 12;

/** Picks `{first, last}`: one press chooses a day, and a later day after it makes a range. */
export default function DateRangePicker({ value, onChange }) {
  const format = useFormat();
  const today = osloDate(useNow());
  const thisMonth = today.slice(0, 7);
  const [month, setMonth] = useState(thisMonth);
  const { first, last } = value ?? {};

  const handlePress = (date) =>
    onChange({ first: first === last && date > first ? first : date, last: date });

  function renderDay(date) {
    const isInside = date >= first && date <= last;
    const isEnd = date === first || date === last;
    return (
      <Touchable
        role="checkbox"
        aria-checked={isInside}
        label={format.date(date)}
        disabled={date < today}
        onPress={() => handlePress(date)}
        style={[
          styles.day,
          isInside && { backgroundColor: isEnd ? colors.brand : colors.brandTint },
          date === first && styles.first,
          date === last && styles.last,
        ]}
      >
        <Text
          variant={isEnd || date === today ? 'bodyStrong' : 'body'}
          color={isEnd ? 'onBrand' : 'title'}
          maxFontSizeMultiplier={1.6}
        >
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <MonthGrid
      month={month}
      minMonth={thisMonth}
      maxMonth={addMonths(thisMonth, MONTHS_AHEAD)}
      onMonthChange={setMonth}
      renderDay={renderDay}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.field },
  day: { minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  first: { borderTopLeftRadius: radii.pill, borderBottomLeftRadius: radii.pill },
  last: { borderTopRightRadius: radii.pill, borderBottomRightRadius: radii.pill },
});
