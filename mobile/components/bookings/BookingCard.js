import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { usePersonName } from '../../hooks/usePersonName';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import BookingStatus from './BookingStatus';
import { otherParty, spaceOf } from './parties';
import SpaceHeading from './SpaceHeading';

export default function BookingCard({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = usePersonName();
  const amountOre = booking.role === 'driver' ? booking.totalOre : booking.rentOre;
  const refundedOre = booking.payment?.refundedOre;

  return (
    <Card onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <SpaceHeading
        space={spaceOf(booking, t)}
        caption={t(`bookings.with.${booking.role}`, { name: nameOf(otherParty(booking)) })}
      />
      <Stack row gap="sm">
        <Icon name="clock-outline" size={18} />
        <Stack grow>
          <Text>{format.stay(booking)}</Text>
        </Stack>
      </Stack>
      <Stack row spread wrap gap="sm">
        <BookingStatus status={booking.status} />
        {refundedOre ? (
          <Text variant="captionStrong">
            {t('bookings.refunded', { amount: format.money(refundedOre) })}
          </Text>
        ) : (
          <Text variant="rowStrong" color={amountOre ? 'brand' : 'success'}>
            {format.price(amountOre)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
