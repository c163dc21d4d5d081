import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useActOnBookingMutation } from '../../../store/bookingsApi';
import ConfirmModal from '../../ui/ConfirmModal';

export default function RefundModal({ booking: { id, refundableOre, rentOre }, onClose }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [act] = useActOnBookingMutation();
  const amounts = { total: money(refundableOre), rent: money(Math.min(rentOre, refundableOre)) };
  return (
    <ConfirmModal
      title={t('bookings.actions.refund')}
      message={t('bookings.refundMessage', amounts)}
      confirmTitle={t('bookings.refundConfirm', amounts)}
      onConfirm={() => act({ id, action: 'refund' }).unwrap()}
      onClose={onClose}
    />
  );
}
