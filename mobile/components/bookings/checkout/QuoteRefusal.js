import { useTranslation } from 'react-i18next';
import { errorText } from '../../../utils/feedback';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';

const ABOUT_TIMES = ['unavailable', 'invalid', 'too_soon', 'over_limit'];
const PASSING = ['offline', 'try_again', 'rate_limited'];

/** Why this stay cannot be confirmed, with the way on. Without a refusal, a vehicle is missing. */
export default function QuoteRefusal({ refusal, onEditTimes, onRetry }) {
  const { t } = useTranslation();
  if (!refusal) return <Notice icon="car-outline" text={t('bookings.needsVehicle')} />;
  return (
    <>
      <Notice
        tone="error"
        text={refusal.code === 'too_soon' ? t('bookings.needsNotice') : errorText(refusal)}
      />
      {ABOUT_TIMES.includes(refusal.code) && (
        <Button variant="secondary" title={t('bookings.changeTimes')} onPress={onEditTimes} />
      )}
      {PASSING.includes(refusal.code) && (
        <Button variant="secondary" title={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
}
