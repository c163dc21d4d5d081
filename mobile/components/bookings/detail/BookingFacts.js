import { formatPhone, formatPlate } from '@naboplass/domain/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePersonName } from '../../../hooks/usePersonName';
import { showError } from '../../../utils/feedback';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import { canStillMeet, otherParty, otherRole } from '../parties';
import StayRows from '../StayRows';

/** When, with which vehicle and with whom, and the ways to reach them. */
export default function BookingFacts({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nameOf = usePersonName();
  const { plate, vehicle, conversationId } = booking;
  const other = otherParty(booking);
  const size = t('vehicles.sizeShort', vehicle);
  const linked = (bookingId, key) =>
    bookingId && {
      icon: 'link-variant',
      label: t(key),
      onPress: () => navigation.push('BookingDetail', { bookingId }),
    };

  const rows = [
    {
      icon: 'car-outline',
      label: t('vehicles.vehicle'),
      detail: plate && size,
      value: plate ? formatPlate(plate) : size,
    },
    {
      icon: 'account-outline',
      label: t(`bookings.actors.${otherRole(booking)}`),
      value: nameOf(other),
    },
    other.phone && {
      icon: 'phone-outline',
      label: t('bookings.call'),
      value: formatPhone(other.phone),
      onPress: () => Linking.openURL(`tel:${other.phone}`).catch(showError),
    },
    canStillMeet(booking) && {
      icon: 'message-text-outline',
      label: t('bookings.message'),
      onPress: () => navigation.navigate('Conversation', { conversationId }),
    },
    linked(booking.extendsBookingId, 'bookings.earlierStay'),
    linked(booking.extendedByBookingId, 'bookings.laterStay'),
  ].filter(Boolean);

  return (
    <Card rows>
      <StayRows stay={booking} />
      {rows.map((row, index) => (
        <Row key={row.label} {...row} last={index === rows.length - 1} />
      ))}
    </Card>
  );
}
