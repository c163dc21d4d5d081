import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { deviceKeepsOsloTime } from '../../utils/format';
import Row from '../ui/Row';

/** A stay's start and end, for a `<Card rows>`. */
export default function StayRows({ stay, onPress, last }) {
  const { t } = useTranslation();
  const { dayTime } = useFormat();
  const note = (instant) => (deviceKeepsOsloTime(instant) ? null : t('common.norwegianTime'));
  return (
    <>
      <Row
        icon="clock-start"
        label={t('common.from')}
        detail={note(stay.start)}
        value={dayTime(stay.start)}
        onPress={onPress}
      />
      <Row
        icon="clock-end"
        label={t('common.until')}
        detail={note(stay.end)}
        value={dayTime(stay.end)}
        onPress={onPress}
        last={last}
      />
    </>
  );
}
