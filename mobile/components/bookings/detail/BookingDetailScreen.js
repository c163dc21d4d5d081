import { useTranslation } from 'react-i18next';
import { useBookingSeen } from '../../messaging/useBookingSeen';
import MoneyLines from '../../money/MoneyLines';
import Card from '../../ui/Card';
import PriceRows from '../../ui/PriceRows';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import Text from '../../ui/Text';
import AnswerButtons from '../AnswerButtons';
import CancellationTerms from '../CancellationTerms';
import { useBooking } from '../useBooking';
import AccessNote from './AccessNote';
import BookingActions from './BookingActions';
import BookingFacts from './BookingFacts';
import ClaimCard from './ClaimCard';
import StatusCard from './StatusCard';
import Timeline from './Timeline';

export default function BookingDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { booking, query } = useBooking(params.bookingId);
  useBookingSeen(params.bookingId);

  const title = t('bookings.detailTitle');
  if (!booking) {
    return (
      <Screen title={title}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const showsTerms = booking.role === 'driver' && booking.actions.includes('cancel');
  return (
    <Screen
      title={title}
      onRefresh={query.refetch}
      footer={booking.actions.includes('accept') && <AnswerButtons booking={booking} />}
    >
      <StatusCard booking={booking} />
      <AccessNote booking={booking} />
      {booking.claim && <ClaimCard booking={booking} />}
      <BookingFacts booking={booking} />
      <Section title={t('bookings.price')}>
        <Card rows>
          <PriceRows amounts={booking} stay={booking} />
        </Card>
        {booking.money.length > 0 && (
          <Card rows>
            <MoneyLines lines={booking.money} />
          </Card>
        )}
      </Section>
      <BookingActions booking={booking} />
      {showsTerms && (
        <Section title={t('bookings.terms.cancellation')}>
          <Card>
            <CancellationTerms terms={{ ...booking, instantBook: booking.status !== 'pending' }} />
          </Card>
        </Section>
      )}
      {booking.rules ? (
        <Section title={t('bookings.terms.rules')}>
          <Card>
            <Text>{booking.rules}</Text>
          </Card>
        </Section>
      ) : null}
      <Timeline booking={booking} />
    </Screen>
  );
}
