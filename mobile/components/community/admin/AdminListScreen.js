import { useTranslation } from 'react-i18next';
import { useAdminListInfiniteQuery } from '../../../store/adminApi';
import { useMarketplaceQuery } from '../../../store/marketplacesApi';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import ListScreen from '../../ui/ListScreen';
import { useInvite } from '../marketplaces/useInvite';
import { SECTIONS } from './sections';

export default function AdminListScreen({ route }) {
  const { t } = useTranslation();
  const { marketplaceId } = route.params;
  const section = Object.hasOwn(SECTIONS, route.params.section) ? route.params.section : 'pending';
  const { icon, request, key, ItemCard } = SECTIONS[section];
  const { currentData: marketplace } = useMarketplaceQuery(marketplaceId);
  const query = useAdminListInfiniteQuery({ marketplaceId, ...request });
  const invite = useInvite(marketplace);
  const isDismissed = query.error?.code === 'forbidden';

  return (
    <ListScreen
      title={t(`community.admin.sections.${section}.title`)}
      heading={marketplace?.name}
      query={isDismissed ? { ...query, currentData: undefined } : query}
      keyOf={(item) => item[key]}
      renderItem={(item) => <ItemCard item={item} />}
      empty={
        <EmptyState
          icon={icon}
          title={t('community.admin.nothingHere')}
          message={t(`community.admin.sections.${section}.empty`)}
        >
          {section === 'pending' && marketplace && (
            <Button
              icon="account-plus-outline"
              title={t('community.marketplace.invite')}
              onPress={invite}
            />
          )}
        </EmptyState>
      }
    />
  );
}
