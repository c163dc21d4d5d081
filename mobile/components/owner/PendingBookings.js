import { toMs } from '@naboplass/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { itemsOf } from '../../store/api';
import AnswerButtons from '../bookings/AnswerButtons';
import PriceHeading from '../money/PriceHeading';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Section from '../ui/Section';
import StatusPill from '../ui/StatusPill';
import VisitRow from './VisitRow';

/** The bookings that wait for this owner's answer, the most urgent first. */
export default function PendingBookings({ query }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const bookings = (itemsOf(query.data) ?? []).sort((a, b) => toMs(a.answerBy) - toMs(b.answerBy));
  if (bookings.length === 0) return null;

  const timeLeft = ({ answerBy }) => format.between(now, Math.max(now, toMs(answerBy)));
  return (
    <Section title={t('owner.pending.title')}>
      {bookings.map((booking) => (
        <Card key={booking.id}>
          <PriceHeading title={booking.space.title} ore={booking.rentOre} />
          <VisitRow
            visit={{ ...booking, bookingId: booking.id }}
            pill={
              <StatusPill
                tone="waiting"
                text={t('owner.pending.timeLeft', { time: timeLeft(booking) })}
              />
            }
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
          <AnswerButtons booking={booking} />
        </Card>
      ))}
      {query.hasNextPage && (
        <Button variant="plain" title={t('owner.pending.more')} onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
