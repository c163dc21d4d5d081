import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useOpenCheckoutMutation } from '../../store/bookingsApi';

/** Leaves the way in behind: back from here leads to the Bookings tab. */
export function showBooking(navigation, bookingId) {
  navigation.popTo('Tabs', { screen: 'Bookings' });
  navigation.navigate('BookingDetail', { bookingId });
}

/**
 * The tick and the Confirm of a checkout. The tick belongs to `termsKey`, so it is gone as soon
 * as anything that the key stands for changes.
 */
export function useConfirmCheckout(termsKey) {
  const navigation = useNavigation();
  const [openCheckout] = useOpenCheckoutMutation();
  const [acceptedKey, setAcceptedKey] = useState(null);
  const [triedKey, setTriedKey] = useState(null);

  const { run, busy, error } = useAction(
    async (body) => {
      setTriedKey(termsKey);
      const { data: checkout, error: refusal } = await openCheckout({ ...body, acceptTerms: true });
      if (refusal?.code === 'quote_changed') setAcceptedKey(null);
      if (refusal) throw refusal;
      if (checkout.bookingId) showBooking(navigation, checkout.bookingId);
      else navigation.navigate('Checkout', { checkoutId: checkout.id, pay: 'now' });
    },
    { inline: true },
  );

  return {
    accepted: Boolean(termsKey) && acceptedKey === termsKey,
    setAccepted: (isTicked) => setAcceptedKey(isTicked ? termsKey : null),
    confirm: run,
    busy,
    // A refusal is about the terms that were tried, unless it says that they have changed.
    error: triedKey === termsKey || error?.code === 'quote_changed' ? error : null,
  };
}
