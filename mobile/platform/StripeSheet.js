import { PRODUCT_NAME } from '@naboplass/domain/product';
import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { createURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useLatest } from '../hooks/useLatest';
import { colors } from '../theme';
import { reportError } from './crashReports';

const OUTCOMES = { Canceled: 'cancelled', Failed: 'declined', Timeout: 'timeout' };

async function present(publishableKey, { clientSecret, customerId, customerSessionClientSecret }) {
  const returnURL = createURL('stripe-redirect');
  await initStripe({ publishableKey, urlScheme: returnURL.split(':')[0] });
  const prepared = await initPaymentSheet({
    merchantDisplayName: PRODUCT_NAME,
    paymentIntentClientSecret: clientSecret,
    ...(customerId && { customerId, customerSessionClientSecret }),
    returnURL,
    style: 'alwaysLight',
    appearance: { colors: { primary: colors.brand } },
    defaultBillingDetails: { address: { country: 'NO' } },
  });
  if (prepared.error) return 'timeout';
  const { error } = await presentPaymentSheet();
  return error ? (OUTCOMES[error.code] ?? 'timeout') : 'submitted';
}

function failed(error) {
  reportError(error);
  return 'timeout';
}

/** Stripe's own PaymentSheet, which draws itself. */
export default function StripeSheet(props) {
  const latest = useLatest(props);

  useEffect(() => {
    // 3-D Secure may pass through a browser or the bank's app, and comes back by a link.
    const links = Linking.addEventListener('url', ({ url }) => handleURLCallback(url));
    const { publishableKey, checkout } = latest.current;
    present(publishableKey, checkout)
      .catch(failed)
      .then((outcome) => latest.current.onClose(outcome));
    return () => links.remove();
  }, [latest]);

  return null;
}
