import { toMs } from '@naboplass/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import Notice from '../ui/Notice';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** What comes back on cancelling, before and after the deadline, in kroner. */
export default function CancellationTerms({
  terms: { freeCancelUntil, totalOre, feeOre, instantBook = true },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(5000);
  if (totalOre === 0) return <Text>{t('bookings.terms.freeSpace')}</Text>;

  const values = {
    deadline: format.dateTime(freeCancelUntil),
    total: format.money(totalOre),
    fee: format.money(feeOre),
  };
  return (
    <Stack gap="sm">
      {now > toMs(freeCancelUntil) ? (
        <Notice tone="waiting" text={t('bookings.terms.deadlinePassed', values)} />
      ) : (
        <>
          <Text>{t('bookings.terms.beforeDeadline', values)}</Text>
          <Text>{t('bookings.terms.afterDeadline', values)}</Text>
        </>
      )}
      <Text variant="caption">
        {t(instantBook ? 'bookings.terms.ownerCancels' : 'bookings.terms.needsApproval')}
      </Text>
    </Stack>
  );
}
