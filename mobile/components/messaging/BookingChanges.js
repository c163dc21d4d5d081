import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useBookingChangesQuery, useMarkBookingsSeenMutation } from '../../store/messagesApi';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Section from '../ui/Section';

// The bookings themselves stand below, and must not be pushed off the screen.
const SHOWN_CHANGES = 2;

export default function BookingChanges() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const changes = useBookingChangesQuery().data?.items;
  const [markSeen] = useMarkBookingsSeenMutation();
  const markAll = useAction(() => markSeen().unwrap());
  if (!changes?.length) return null;

  return (
    <Section title={t('messaging.changes.title')}>
      <Card rows>
        {changes.slice(0, SHOWN_CHANGES).map((change) => (
          <Row
            key={change.bookingId}
            icon="bell-outline"
            label={t(`messaging.changes.${change.status}`)}
            detail={`${change.spaceTitle}\n${format.stay(change)}`}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: change.bookingId })}
          />
        ))}
        <Button
          writes
          compact
          variant="plain"
          title={t('messaging.changes.markSeen')}
          busy={markAll.busy}
          onPress={markAll.run}
        />
      </Card>
    </Section>
  );
}
