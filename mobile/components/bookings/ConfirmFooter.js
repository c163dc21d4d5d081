import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Button from '../ui/Button';
import Checkbox from '../ui/Checkbox';
import ErrorNotice from '../ui/ErrorNotice';

/** `checkout` comes from `useConfirmCheckout`. */
export default function ConfirmFooter({ checkout, totalOre, title, disabled, onConfirm }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const usualTitle = totalOre
    ? t('bookings.confirmAndPay', { amount: money(totalOre) })
    : t('bookings.confirm');
  return (
    <>
      {!disabled && <ErrorNotice error={checkout.error} />}
      <Checkbox
        label={t('bookings.terms.accept')}
        value={checkout.accepted}
        disabled={disabled || checkout.busy}
        onChange={checkout.setAccepted}
      />
      <Button
        writes
        title={title ?? usualTitle}
        disabled={disabled || !checkout.accepted}
        busy={checkout.busy}
        onPress={onConfirm}
      />
    </>
  );
}
