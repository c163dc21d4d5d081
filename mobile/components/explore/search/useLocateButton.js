import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { colors } from '../../../theme';

/** Gives the handler for a press on locate. Where the system will not ask again, it shows the way. */
export function useLocateButton({ follow, status }) {
  const { t } = useTranslation();
  return async () => {
    const reading = await follow();
    if (reading.position) return;
    const isBlocked = reading.status === 'denied' && status === 'denied';
    const canOpenSettings = isBlocked && Platform.OS !== 'web';
    const hint = canOpenSettings ? 'openSettings' : 'allowInBrowser';
    showMessage({
      message: t(`explore.location.${isBlocked ? hint : reading.status}`),
      backgroundColor: colors.brand,
      duration: 5000,
      onPress: canOpenSettings ? () => Linking.openSettings() : undefined,
    });
  };
}
