import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const ICONS = {
  OpenRequests: 'bullhorn-outline',
  Earnings: 'chart-bar',
  Payouts: 'bank-outline',
};

export default function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack row wrap gap="sm">
      {Object.entries(ICONS).map(([route, icon]) => (
        <Card key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <Icon name={icon} size={24} />
          <Text variant="captionStrong" center>
            {t(`owner.shortcuts.${route}`)}
          </Text>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.field,
    paddingHorizontal: spacing.xs,
  },
});
