import { PaymentElement, useElements, useStripe } from '@stripe/react-stripe-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Button from '../components/ui/Button';
import Dialog from '../components/ui/Dialog';
import ErrorNotice from '../components/ui/ErrorNotice';
import Notice from '../components/ui/Notice';
import { useAction } from '../hooks/useAction';
import { useFormat } from '../hooks/useFormat';
import { colors } from '../theme';

/** Errors that the driver can put right here, and that Stripe words in their language. */
const CARD_ERRORS = ['card_error', 'validation_error'];

export default function StripeCardForm({ totalOre, isUnreachable, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stripe = useStripe();
  const elements = useElements();
  const [isReady, setReady] = useState(false);
  const [cardError, setCardError] = useState(null);

  const pay = useAction(
    async () => {
      setCardError(null);
      const { error } = await stripe.confirmPayment({
        elements,
        redirect: 'if_required',
        confirmParams: { return_url: `${location.origin}/bookings` },
      });
      if (CARD_ERRORS.includes(error?.type)) setCardError(error.message);
      else onClose(error ? 'timeout' : 'submitted');
    },
    { inline: true },
  );

  return (
    <Dialog
      title={t('money.card.title')}
      onClose={() => !pay.busy && onClose('cancelled')}
      footer={
        <Button
          title={t('money.card.pay', { amount: format.money(totalOre) })}
          disabled={!isReady}
          busy={pay.busy}
          writes
          onPress={pay.run}
        />
      }
    >
      {isUnreachable && <Notice tone="error" text={t('money.card.unreachable')} />}
      {!isReady && !isUnreachable && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
      )}
      <PaymentElement onReady={() => setReady(true)} onLoadError={() => onClose('timeout')} />
      {cardError && <Notice tone="error" text={cardError} />}
      <ErrorNotice error={pay.error} />
    </Dialog>
  );
}
