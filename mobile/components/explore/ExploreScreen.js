import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../ui/ScreenFrame';
import Explorer from './Explorer';

export default function ExploreScreen({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // A link opens its screen on top of this one, which then neither searches nor asks for location.
  const [hasBeenSeen, setHasBeenSeen] = useState(false);
  if (isFocused && !hasBeenSeen) setHasBeenSeen(true);

  const action = {
    icon: 'home-group',
    title: t('explore.myMarketplaces'),
    onPress: () => navigation.navigate('AdminOverview'),
  };
  return (
    <ScreenFrame action={action} background="mapLand">
      {hasBeenSeen && <Explorer navigation={navigation} isFocused={isFocused} />}
    </ScreenFrame>
  );
}
