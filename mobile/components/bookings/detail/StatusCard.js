import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePersonName } from '../../../hooks/usePersonName';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import BookingStatus from '../BookingStatus';
import { canStillMeet, otherParty, spaceOf } from '../parties';
import SpaceHeading from '../SpaceHeading';

function nextStepKey({ status, role, cancelledBy }) {
  if (status !== 'cancelled') return `${status}.${role}`;
  if (cancelledBy === 'system') return 'cancelled.unanswered';
  return cancelledBy === role ? 'cancelled.byYou' : 'cancelled.byOther';
}

/** Where the booking stands, and what happens next. */
export default function StatusCard({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayTime } = useFormat();
  const nameOf = usePersonName();
  const values = {
    name: nameOf(otherParty(booking)),
    start: dayTime(booking.start),
    end: dayTime(booking.end),
    answerBy: booking.answerBy && dayTime(booking.answerBy),
  };
  const heading = <SpaceHeading space={spaceOf(booking, t)} />;

  return (
    <Card>
      {canStillMeet(booking) ? (
        <Touchable onPress={() => navigation.navigate('SpaceDetail', { spaceId: booking.spaceId })}>
          <Stack row gap={0}>
            <Stack grow>{heading}</Stack>
            <Icon name="chevron-right" color="outline" />
          </Stack>
        </Touchable>
      ) : (
        heading
      )}
      <BookingStatus status={booking.status} />
      <Text>{t(`bookings.next.${nextStepKey(booking)}`, values)}</Text>
    </Card>
  );
}
