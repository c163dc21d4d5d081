import { billedHours } from '@naboplass/domain/price';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Row from './Row';

/** Rent with its sum, fee and total, for a `<Card rows>`. */
export default function PriceRows({ amounts: { rentOre, feeOre, totalOre }, stay }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  if (totalOre === 0)
    return <Row label={t('common.total')} value={t('common.free')} valueColor="success" last />;
  const hours = billedHours(stay);
  return (
    <>
      <Row
        label={t('common.rent')}
        detail={t('common.rentSum', { hours, price: money(rentOre / hours) })}
        value={money(rentOre)}
      />
      <Row label={t('common.fee')} value={money(feeOre)} />
      <Row label={t('common.total')} value={money(totalOre)} valueColor="brand" last />
    </>
  );
}
