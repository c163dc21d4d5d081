import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import { HOME } from '../search/useSearch';

/** Ends the list, so that no search is a dead end. */
export default function WaysOn({ search, results, onRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = results.spaces.length === 0;
  return (
    <Stack gap="sm">
      <Card>
        <Stack gap={2}>
          <Text variant="bodyStrong">
            {t(isEmpty ? 'explore.results.emptyTitle' : 'explore.results.noneSuits')}
          </Text>
          <Text variant="caption">{t('explore.results.askNeighbours')}</Text>
        </Stack>
        <Stack gap="xs">
          <Button
            compact
            variant={isEmpty ? 'primary' : 'secondary'}
            icon="bullhorn-outline"
            title={t('explore.requestParking')}
            onPress={onRequest}
          />
          {isEmpty && search.origin.location && (
            <Button
              compact
              variant="plain"
              title={t('explore.results.goHome')}
              onPress={() => search.setOrigin(HOME)}
            />
          )}
        </Stack>
      </Card>
      <Card rows>
        <Row
          last
          icon="home-search-outline"
          label={t('explore.findMarketplaces')}
          detail={t('explore.findMarketplacesHint')}
          onPress={() => navigation.navigate('Marketplaces')}
        />
      </Card>
    </Stack>
  );
}
