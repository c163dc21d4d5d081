import { useTranslation } from 'react-i18next';
import { useMarketplaceQuery } from '../../../store/marketplacesApi';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import MarketplaceForm from './MarketplaceForm';

/** Starts a marketplace or, given its id, edits its settings. */
export default function MarketplaceFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.marketplaceId;
  const query = useMarketplaceQuery(id, { skip: !id });
  if (id && !query.currentData) {
    return (
      <Screen title={t('community.admin.settings')} background="page">
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return <MarketplaceForm key={id} marketplace={query.currentData} />;
}
