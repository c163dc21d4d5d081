import { isDisclosed } from '@naboplass/domain/booking';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';

export default function AccessNote({ booking }) {
  const { t } = useTranslation();
  const { dayTime } = useFormat();
  const now = useNow();

  // Checked here too, since a saved booking outlives the time in which its note may be read.
  if (booking.accessNote && isDisclosed(booking, 'accessNote', now)) {
    return (
      <Notice icon="key-outline" text={t('bookings.accessNote')}>
        <Text variant="subheader" selectable>
          {booking.accessNote}
        </Text>
      </Notice>
    );
  }
  if (!booking.accessNoteFrom) return null;
  return (
    <Notice
      icon="key-outline"
      text={t('bookings.accessNoteFrom', { time: dayTime(booking.accessNoteFrom) })}
    />
  );
}
