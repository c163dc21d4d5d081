import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../hooks/useOnline';
import { spacing } from '../../../theme';
import SpaceMap from '../../explore/map/SpaceMap';
import { useBookingSeen } from '../../messaging/useBookingSeen';
import MoneyLines from '../../money/MoneyLines';
import Button from '../../ui/Button';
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
import { oneHourLonger } from './nextStays';
import StatusCard from './StatusCard';
import Timeline from './Timeline';

function mainActionOf({ status, actions }) {
  if (actions.includes('accept')) return 'accept';
  return status === 'active' && actions.includes('extend') ? 'extend' : null;
}

export default function BookingDetailScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const { booking, query } = useBooking(params.bookingId);
  const isOnline = useOnline();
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
  const showsMap =
    isOnline && booking.role === 'driver' && ['confirmed', 'active'].includes(booking.status);
  const mainAction = mainActionOf(booking);
  const footers = {
    accept: <AnswerButtons booking={booking} />,
    extend: (
      <Button
        writes
        icon="clock-plus-outline"
        title={t('bookings.actions.extend')}
        onPress={() => navigation.navigate('BookingSummary', oneHourLonger(booking))}
      />
    ),
  };
  return (
    <Screen title={title} onRefresh={query.refetch} footer={footers[mainAction]}>
      <StatusCard booking={booking} />
      <AccessNote booking={booking} />
      {booking.claim && <ClaimCard booking={booking} />}
      <BookingFacts booking={booking} />
      {showsMap && (
        <Card style={styles.map}>
          <SpaceMap space={booking.space} />
        </Card>
      )}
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
      <BookingActions booking={booking} inFooter={mainAction} />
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

const styles = StyleSheet.create({ map: { padding: spacing.sm } });
