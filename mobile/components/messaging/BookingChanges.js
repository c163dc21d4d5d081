import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useBookingChangesQuery, useMarkBookingsSeenMutation } from '../../store/messagesApi';
import Button from '../ui/Button';
import Row from '../ui/Row';

/** The bookings that someone else has changed. Several are one row until it is pressed. */
export default function BookingChanges({ count }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const changes = useBookingChangesQuery().data?.items ?? [];
  const [markSeen] = useMarkBookingsSeenMutation();
  const markAll = useAction(() => markSeen().unwrap());

  if (changes.length === 0 || (count > 1 && !isOpen)) {
    return (
      <Row
        last
        icon="bell-outline"
        label={t('messaging.changes.title', { count })}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  return (
    <>
      {changes.map(({ bookingId, status, spaceTitle, ...stay }) => (
        <Row
          key={bookingId}
          last={!isOpen}
          icon="bell-outline"
          label={t(`messaging.changes.${status}`)}
          detail={isOpen ? `${spaceTitle}\n${format.stay(stay)}` : spaceTitle}
          onPress={() => navigation.navigate('BookingDetail', { bookingId })}
        />
      ))}
      {isOpen && (
        <Button
          writes
          compact
          variant="plain"
          title={t('messaging.changes.markSeen')}
          busy={markAll.busy}
          onPress={markAll.run}
        />
      )}
    </>
  );
}
