import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

/** Gives a function from øre an hour to `20 kr/h` or `Free`. */
export function useHourlyPrice() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (ore) => (ore ? t('common.perHour', { price: money(ore) }) : t('common.free'));
}
