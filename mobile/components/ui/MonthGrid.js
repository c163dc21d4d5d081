import { WEEKDAYS_FROM_MONDAY } from '@naboplass/domain/availability';
import { addMonths } from '@naboplass/domain/periods';
import { datesIn } from '@naboplass/domain/schedule';
import { addDays, weekdayOf } from '@naboplass/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

function weeksOf(month) {
  const first = `${month}-01`;
  const dates = datesIn({ first, last: addDays(`${addMonths(month, 1)}-01`, -1) });
  const skipped = WEEKDAYS_FROM_MONDAY.indexOf(weekdayOf(first));
  return Array.from({ length: Math.ceil((skipped + dates.length) / 7) }, (_, week) =>
    WEEKDAYS_FROM_MONDAY.map((weekday, day) => dates[week * 7 + day - skipped]),
  );
}

/** A month such as `2027-02`, Monday first. `renderDay(date)` fills each cell. */
export default function MonthGrid({ month, minMonth, maxMonth, onMonthChange, renderDay, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={style}>
      <Stack row spread>
        <IconButton
          icon="chevron-left"
          label={t('owner.calendar.previousMonth')}
          disabled={month <= minMonth}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text variant="subheader" heading aria-live="polite" style={styles.month}>
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('owner.calendar.nextMonth')}
          disabled={month >= maxMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Stack>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            center
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {format.weekday(weekday, 'EEE')}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((dates, week) => (
        <View key={week} style={styles.week}>
          {dates.map((date, day) => (
            <View key={date ?? day} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flexShrink: 1, textTransform: 'capitalize' },
  week: { flexDirection: 'row', marginTop: 2 },
  cell: { flex: 1 },
});
