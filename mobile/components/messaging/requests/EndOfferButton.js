import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndOfferMutation } from '../../../store/requestsApi';
import Button from '../../ui/Button';
import ConfirmModal from '../../ui/ConfirmModal';

/** `action` is the driver's `decline` or the owner's `withdraw`. Either asks first. */
export default function EndOfferButton({ offerId, action, compact }) {
  const { t } = useTranslation();
  const [endOffer] = useEndOfferMutation();
  const [isAsking, setIsAsking] = useState(false);
  const title = t(`messaging.offer.${action}.title`);

  return (
    <>
      <Button
        writes
        variant="destructive"
        compact={compact}
        title={title}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmModal
          destructive
          title={title}
          message={t(`messaging.offer.${action}.help`)}
          confirmTitle={t(`messaging.offer.${action}.confirm`)}
          onConfirm={() => endOffer({ id: offerId, action }).unwrap()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
