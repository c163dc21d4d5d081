import { useTranslation } from 'react-i18next';
import StripeSheet from '../../platform/StripeSheet';
import { useConfigQuery } from '../../store/accountApi';
import Dialog from '../ui/Dialog';
import QueryStatus from '../ui/QueryStatus';
import TestCardModal from './TestCardModal';

/**
 * Takes the card for a held checkout, and is open while it is mounted. `onClose` gets `submitted`,
 * `cancelled`, `declined` or `timeout` (Stripe gave no answer). Only
 * the server can say whether the checkout was paid.
 */
export default function CardSheet({ checkout, onClose }) {
  const { t } = useTranslation();
  const query = useConfigQuery();
  const config = query.data;

  if (!config) {
    return (
      query.error && (
        <Dialog title={t('money.card.title')} onClose={() => onClose('cancelled')}>
          <QueryStatus query={query} />
        </Dialog>
      )
    );
  }
  const Sheet = config.payments === 'standin' ? TestCardModal : StripeSheet;
  return (
    <Sheet publishableKey={config.stripePublishableKey} checkout={checkout} onClose={onClose} />
  );
}
