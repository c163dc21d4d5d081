import { useTranslation } from 'react-i18next';
import Screen from '../ui/Screen';

export default function ExploreScreen() {
  const { t } = useTranslation();
  return <Screen heading={t('common.tabs.Explore')} />;
}
