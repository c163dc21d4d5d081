import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useActOnBookingMutation } from '../../store/bookingsApi';
import { showDone } from '../../utils/feedback';
import Button from '../ui/Button';
import ConfirmModal from '../ui/ConfirmModal';
import Stack from '../ui/Stack';
import { cancelOutcome } from './cancelOutcome';

/** The owner's Accept and Reject for a pending booking. */
export default function AnswerButtons({ booking }) {
  const { id, refundableOre } = booking;
  const { t } = useTranslation();
  const { money } = useFormat();
  const [act] = useActOnBookingMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const accept = useAction(async () => {
    await act({ id, action: 'accept' }).unwrap();
    showDone(t('bookings.accepted'));
  });

  return (
    <Stack row wrap>
      <Button
        grow
        writes
        variant="secondary"
        title={t('bookings.reject')}
        disabled={accept.busy}
        onPress={() => setIsRejecting(true)}
      />
      <Button grow writes title={t('bookings.accept')} busy={accept.busy} onPress={accept.run} />
      {isRejecting && (
        <ConfirmModal
          destructive
          title={t('bookings.rejectTitle')}
          message={t(`bookings.cancel.${cancelOutcome(booking, refundableOre)}`, {
            amount: money(refundableOre),
          })}
          confirmTitle={t('bookings.rejectConfirm')}
          onConfirm={() => act({ id, action: 'reject' }).unwrap()}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Stack>
  );
}
