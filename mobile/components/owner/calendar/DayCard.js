import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Card from '../../ui/Card';
import OsloTimeNote from '../../ui/OsloTimeNote';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import VisitRow from '../VisitRow';
import HourAxis from '../hours/HourAxis';
import TimeBar from '../hours/TimeBar';
import { hoursText } from '../hours/hoursText';

export default function DayCard({ day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card>
      <Stack gap={0}>
        <Text variant="subheader" heading>
          {format.date(day.date)}
        </Text>
        <Text variant="caption">
          {day.isBlocked ? t('owner.calendar.legend.blocked') : hoursText(t, day.hours)}
        </Text>
        <OsloTimeNote at={day.range.start} />
      </Stack>
      <Stack gap={2}>
        <TimeBar range={day.range} layers={day.layers} height={14} />
        <HourAxis />
      </Stack>
      {day.visits.length === 0 && <Text color="secondary">{t('owner.calendar.nobody')}</Text>}
      {day.visits.map((visit) => (
        <VisitRow
          key={visit.start}
          visit={visit}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: visit.bookingId })}
        />
      ))}
    </Card>
  );
}
