import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckoutQuery } from '../../../store/bookingsApi';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import { showBooking } from '../useConfirmCheckout';
import EndedCheckout from './EndedCheckout';
import HeldCheckout from './HeldCheckout';

// Each read makes the server ask Stripe, so a lost webhook costs the driver seconds at most.
const POLLING = { pollingInterval: 3000, skipPollingIfUnfocused: true };

export default function CheckoutScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const [isPaying, setIsPaying] = useState(false);
  const [isWaiting, setIsWaiting] = useState(true);
  const query = useCheckoutQuery(params.checkoutId, isWaiting && !isPaying ? POLLING : {});
  const checkout = query.currentData;
  if (isWaiting && checkout && checkout.status !== 'held') setIsWaiting(false);

  // The card sheet closes by itself; its screen stays until it has.
  const bookingId = isPaying ? null : checkout?.bookingId;
  useEffect(() => {
    if (bookingId) showBooking(navigation, bookingId);
  }, [bookingId, navigation]);

  const title = t('bookings.checkout.title');
  if (checkout?.status === 'held' || isPaying) {
    return (
      <HeldCheckout
        title={title}
        checkout={checkout}
        opensSheet={params.pay === 'now'}
        onPayingChange={setIsPaying}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen title={title}>
      {checkout?.status === 'expired' ? (
        <EndedCheckout checkout={checkout} />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
