import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { itemsOf } from '../../store/api';
import { useParkingRequestsInfiniteQuery } from '../../store/requestsApi';
import { spacing } from '../../theme';
import { useRefetchOnReturn } from '../messaging/useRefetchOnReturn';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const ICONS = {
  OpenRequests: 'bullhorn-outline',
  Earnings: 'chart-bar',
  Payouts: 'bank-outline',
};

/** The badge on Requests counts those that this owner has no offer standing on. */
export default function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useParkingRequestsInfiniteQuery('owner');
  useRefetchOnReturn(query);
  const requests = itemsOf(query.data) ?? [];
  const counts = { OpenRequests: requests.filter(({ offerCount }) => offerCount === 0).length };

  return (
    <Stack row wrap gap="sm">
      {Object.entries(ICONS).map(([route, icon]) => (
        <Card key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <Icon name={icon} size={24} />
          <Text variant="captionStrong" center>
            {t(`owner.shortcuts.${route}`)}
          </Text>
          <Badge count={counts[route]} style={styles.badge} />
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
  badge: { position: 'absolute', top: spacing.sm, left: '56%' },
});
