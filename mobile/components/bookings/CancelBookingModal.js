import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useActOnBookingMutation, useBookingQuery } from '../../store/bookingsApi';
import { showDone } from '../../utils/feedback';
import ConfirmModal from '../ui/ConfirmModal';
import Dialog from '../ui/Dialog';
import FigureStrip from '../ui/FigureStrip';
import QueryStatus from '../ui/QueryStatus';
import Text from '../ui/Text';
import { cancelOutcome } from './cancelOutcome';

/** Shows the exact refund. If that has changed by the time it is confirmed, it asks again. */
export default function CancelBookingModal({ bookingId, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useBookingQuery(bookingId);
  const [act] = useActOnBookingMutation();
  // Held still, so that the amount never changes under a finger on its way to the button.
  const [shown, setShown] = useState(null);
  if (!shown && query.currentData && !query.isFetching) {
    setShown({ booking: query.currentData, refundOre: query.currentData.cancelRefundOre ?? 0 });
  }

  const title = t('bookings.cancel.title');
  if (!shown) {
    return (
      <Dialog title={title} onClose={onClose}>
        <QueryStatus query={query} />
      </Dialog>
    );
  }

  const { booking, refundOre } = shown;
  async function handleConfirm() {
    const { error } = await act({ id: bookingId, action: 'cancel', expectedRefundOre: refundOre });
    if (error?.code === 'refund_changed') setShown({ booking, refundOre: error.refundOre });
    if (error) throw error;
    showDone(t('bookings.cancel.done'));
  }

  const amounts = {
    amount: format.money(refundOre),
    deadline: format.dayTime(booking.freeCancelUntil),
  };
  return (
    <ConfirmModal
      destructive
      title={title}
      confirmTitle={t('bookings.cancel.confirm')}
      closeTitle={t('bookings.cancel.keep')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <Text variant="bodyStrong">{format.stay(booking)}</Text>
      {booking.totalOre > 0 && (
        <FigureStrip
          figures={[
            { label: t('bookings.cancel.paid'), value: format.money(booking.totalOre) },
            { label: t('bookings.cancel.refund'), value: amounts.amount },
          ]}
        />
      )}
      <Text>{t(`bookings.cancel.${cancelOutcome(booking, refundOre)}`, amounts)}</Text>
    </ConfirmModal>
  );
}
