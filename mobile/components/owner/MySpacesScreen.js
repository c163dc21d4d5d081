import { useTranslation } from 'react-i18next';
import Screen from '../ui/Screen';

export default function MySpacesScreen() {
  const { t } = useTranslation();
  return <Screen heading={t('common.tabs.MySpaces')} />;
}
