import { useTranslation } from 'react-i18next';
import { deviceKeepsOsloTime } from '../../utils/format';
import Text from './Text';

/** Stands by times, and shows only when the device's clock reads differently from Oslo's. */
export default function OsloTimeNote({ at }) {
  const { t } = useTranslation();
  return deviceKeepsOsloTime(at) ? null : (
    <Text variant="caption">{t('common.norwegianTime')}</Text>
  );
}
