import { isAdmin } from '@naboplass/domain/membership';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../store/api';
import { useMarketplacesInfiniteQuery } from '../../../store/marketplacesApi';
import { useRefetchOnReturn } from '../../messaging/useRefetchOnReturn';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import ListScreen from '../../ui/ListScreen';
import MarketplaceCard from '../marketplaces/MarketplaceCard';
import AdminCard from './AdminCard';
import { workIn } from './sections';

const busiestFirst = (data) => ({
  pages: [{ items: itemsOf(data).sort((a, b) => workIn(b) - workIn(a)) }],
});

/** All of the user's marketplaces, since Explore's button brings plain members here too. */
export default function AdminOverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMarketplacesInfiniteQuery({ scope: 'mine_or_pending' });
  useRefetchOnReturn(query);
  return (
    <ListScreen
      title={t('community.admin.title')}
      query={{ ...query, currentData: query.currentData && busiestFirst(query.currentData) }}
      renderItem={(marketplace) =>
        isAdmin(marketplace.membership) ? (
          <AdminCard marketplace={marketplace} />
        ) : (
          <MarketplaceCard marketplace={marketplace} />
        )
      }
      empty={
        <EmptyState
          icon="home-group"
          title={t('community.admin.emptyTitle')}
          message={t('community.admin.emptyMessage')}
        />
      }
      footer={
        <>
          <Button
            title={t('community.admin.find')}
            icon="magnify"
            onPress={() => navigation.navigate('Marketplaces')}
          />
          <Button
            compact
            variant="plain"
            icon="plus"
            title={t('community.form.start')}
            onPress={() => navigation.navigate('MarketplaceForm')}
          />
        </>
      }
    />
  );
}
