import { BOOKING_HORIZON } from '@naboplass/domain/stay';
import { WEEK, addDays, osloDate } from '@naboplass/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import Card from '../../ui/Card';
import IconButton from '../../ui/IconButton';
import QueryStatus from '../../ui/QueryStatus';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import FreeDayRow from './FreeDayRow';
import { describeDay, stayOnDay } from './freeDays';

const LAST_WEEK = BOOKING_HORIZON / WEEK - 1;

/** Seven days at a time, counted from today. It turns to the stay whenever that changes day. */
export default function FreeCalendar({ space, freeHours: { free, query }, stay, now, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = osloDate(now);
  const stayDate = osloDate(stay.start);
  const [turned, setTurned] = useState(null);
  const stayWeek = Math.floor((Date.parse(stayDate) - Date.parse(today)) / WEEK);
  const week = turned?.stayDate === stayDate ? turned.week : stayWeek;
  const dates = Array.from({ length: 7 }, (_, i) => addDays(today, week * 7 + i));

  function handleDayPress(day) {
    const moved = stayOnDay(stay, day, free, now);
    if (moved) onPick(moved);
  }

  const turn = (step, name, icon, disabled) => (
    <IconButton
      icon={icon}
      variant="grey"
      color="brand"
      label={t(`explore.calendar.${name}`)}
      disabled={disabled}
      onPress={() => setTurned({ stayDate, week: week + step })}
    />
  );

  return (
    <Card>
      <Stack row gap="sm">
        <Stack grow gap={2}>
          <Text variant="section" heading>
            {t('explore.calendar.title')}
          </Text>
          <Text variant="caption">{t('explore.calendar.hint')}</Text>
        </Stack>
        {turn(-1, 'previous', 'chevron-left', week <= 0)}
        {turn(1, 'next', 'chevron-right', week >= LAST_WEEK)}
      </Stack>
      {free ? (
        <View aria-label={`${format.day(dates[0])} – ${format.day(dates[6])}`} role="group">
          {dates
            .map((date) => describeDay(date, space, free, now))
            .map((day) => (
              <FreeDayRow
                key={day.date}
                day={day}
                stay={stay}
                onPress={() => handleDayPress(day)}
              />
            ))}
        </View>
      ) : (
        <QueryStatus query={query} />
      )}
    </Card>
  );
}
