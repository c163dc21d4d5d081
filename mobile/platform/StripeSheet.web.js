import { Elements } from '@stripe/react-stripe-js';
// The package's main entry fetches Stripe's script on import; this one waits until it is called.
import { loadStripe } from '@stripe/stripe-js/pure';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, radii } from '../theme';
import StripeCardForm from './StripeCardForm.web';

const APPEARANCE = { variables: { colorPrimary: colors.brand, borderRadius: `${radii.small}px` } };

/** Stripe's Payment Element in a dialog. */
export default function StripeSheet({ publishableKey, checkout, onClose }) {
  const { i18n } = useTranslation();
  const [stripe, setStripe] = useState(null);
  const [isUnreachable, setUnreachable] = useState(false);
  // Elements takes these once; a refetched checkout brings a new customer session.
  const [options] = useState({
    clientSecret: checkout.clientSecret,
    customerSessionClientSecret: checkout.customerSessionClientSecret ?? undefined,
    locale: i18n.language,
    appearance: APPEARANCE,
  });

  useEffect(() => {
    loadStripe(publishableKey).then(setStripe, () => setUnreachable(true));
  }, [publishableKey]);

  return (
    <Elements stripe={stripe} options={options}>
      <StripeCardForm
        isUnreachable={isUnreachable}
        totalOre={checkout.totalOre}
        onClose={onClose}
      />
    </Elements>
  );
}
