import { useTranslation } from 'react-i18next';
import Screen from '../ui/Screen';

export default function MessagesScreen() {
  const { t } = useTranslation();
  return <Screen heading={t('common.tabs.Messages')} />;
}
