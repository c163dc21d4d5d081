import { findTransition } from '@naboplass/domain/booking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Button from '../ui/Button';
import Checkbox from '../ui/Checkbox';
import Dialog from '../ui/Dialog';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import VisitRow from './VisitRow';

/** `onAnswer` gets the visits to cancel along with the edit, or null to drop the edit. */
export default function ClashModal({ clashes, onAnswer }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [toCancel, setToCancel] = useState([]);
  const count = toCancel.length;
  const handleClose = () => onAnswer(null);

  const cancelLabel = ({ refundableOre }) =>
    refundableOre > 0
      ? t('owner.clash.refund', { amount: money(refundableOre) })
      : t('owner.clash.cancel');
  const handleTick = (visit, isTicked) =>
    setToCancel(isTicked ? [...toCancel, visit] : toCancel.filter((other) => other !== visit));

  const footer = (
    <>
      <Button
        writes
        title={count ? t('owner.clash.saveAndCancel', { count }) : t('owner.clash.saveAndKeep')}
        onPress={() => onAnswer(toCancel)}
      />
      <Button variant="plain" title={t('owner.clash.drop')} onPress={handleClose} />
    </>
  );

  return (
    <Dialog
      title={t('owner.clash.title', { count: clashes.length })}
      onClose={handleClose}
      footer={footer}
    >
      <Text>{t('owner.clash.message')}</Text>
      {clashes.map((visit) => (
        <Stack key={visit.start} gap="xs">
          <VisitRow visit={visit} />
          {findTransition(visit.status, 'cancel', 'owner') && (
            <Checkbox
              label={cancelLabel(visit)}
              value={toCancel.includes(visit)}
              onChange={(isTicked) => handleTick(visit, isTicked)}
            />
          )}
        </Stack>
      ))}
    </Dialog>
  );
}
