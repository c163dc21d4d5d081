import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';

export default function EndedCheckout({ checkout: { space, start, end, totalOre, endReason } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();

  if (endReason === 'refunded') {
    return (
      <EmptyState
        icon="cash-refund"
        title={t('bookings.checkout.refundedTitle')}
        message={t('bookings.checkout.refunded', { amount: money(totalOre) })}
      >
        <Button
          title={t('money.history.title')}
          onPress={() => navigation.replace('PaymentHistory')}
        />
      </EmptyState>
    );
  }
  if (endReason === 'offer_ended') {
    return (
      <EmptyState
        icon="tag-off-outline"
        title={t('bookings.checkout.offerEndedTitle')}
        message={t('bookings.checkout.offerEnded')}
      >
        <Button
          title={t('bookings.checkout.toRequests')}
          onPress={() => navigation.replace('MyRequests')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="timer-off-outline"
      title={t('bookings.checkout.endedTitle')}
      message={t('bookings.checkout.ended')}
    >
      <Button
        title={t('bookings.checkout.startAgain')}
        onPress={() => navigation.popTo('BookingSummary', { spaceId: space.id, start, end })}
      />
    </EmptyState>
  );
}
