import { isMember, isOutside } from '@naboplass/domain/membership';
import { useTranslation } from 'react-i18next';
import {
  useMarketplaceQuery,
  useMarketplaceSpacesInfiniteQuery,
} from '../../../store/marketplacesApi';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import ListScreen from '../../ui/ListScreen';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';
import ListingLine from '../ListingLine';
import JoinButton from './JoinButton';
import MarketplaceHeader from './MarketplaceHeader';

export default function MarketplaceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { marketplaceId } = route.params;
  const query = useMarketplaceQuery(marketplaceId);
  const marketplace = query.error?.code === 'not_found' ? undefined : query.currentData;
  const membership = marketplace?.membership;
  const showsSpaces = marketplace?.visibility === 'open' || isMember(membership);
  const spaces = useMarketplaceSpacesInfiniteQuery(marketplaceId, { skip: !showsSpaces });

  const frame = {
    title: t('community.marketplace.title'),
    onRefresh: query.refetch,
    footer: marketplace && isOutside(membership) && <JoinButton marketplace={marketplace} />,
  };

  if (!showsSpaces) {
    return (
      <Screen {...frame}>
        {marketplace ? (
          <MarketplaceHeader marketplace={marketplace} />
        ) : (
          <QueryStatus query={query} />
        )}
      </Screen>
    );
  }
  return (
    <ListScreen
      {...frame}
      query={spaces}
      top={
        <>
          <MarketplaceHeader marketplace={marketplace} />
          <Text variant="section" heading>
            {t('community.marketplace.spaces')}
          </Text>
        </>
      }
      renderItem={(space) => (
        <Card onPress={() => navigation.navigate('SpaceDetail', { spaceId: space.id })}>
          <ListingLine space={space} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="parking"
          title={t('community.marketplace.noSpacesTitle')}
          message={t('community.marketplace.noSpacesMessage')}
        >
          {isMember(membership) && (
            <Button
              icon="plus"
              title={t('owner.add')}
              onPress={() => navigation.navigate('SpaceForm')}
            />
          )}
        </EmptyState>
      }
    />
  );
}
