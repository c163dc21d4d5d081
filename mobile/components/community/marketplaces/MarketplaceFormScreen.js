import { marketplaceSchema } from '@naboplass/domain/schemas/marketplace';
import { useTranslation } from 'react-i18next';
import { useMarketplaceQuery } from '../../../store/marketplacesApi';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import MarketplaceForm from './MarketplaceForm';

const centreSchema = marketplaceSchema.fields.areaCentre;

/** Starts a marketplace, round a space's `lat` and `lon` if given, or edits `marketplaceId`. */
export default function MarketplaceFormScreen({ route }) {
  const { t } = useTranslation();
  const { marketplaceId: id, lat, lon } = route.params ?? {};
  const point = { lat: Number(lat), lon: Number(lon) };
  const query = useMarketplaceQuery(id, { skip: !id });
  if (id && !query.currentData) {
    return (
      <Screen title={t('community.admin.settings')} background="page">
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return (
    <MarketplaceForm
      key={id}
      marketplace={query.currentData}
      spaceAt={centreSchema.isValidSync(point) ? point : null}
    />
  );
}
