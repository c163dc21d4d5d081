import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePersonName } from '../../../hooks/usePersonName';
import Map from '../../../platform/Map';
import MapMarker from '../../../platform/MapMarker';
import { radii, spacing } from '../../../theme';
import { boundsAround } from '../../../utils/bounds';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import MapBoundary from '../map/MapBoundary';
import PricePin from '../map/PricePin';

const SURROUNDINGS_M = 110;

export default function LocationCard({ space, onMarketplacePress }) {
  const { t } = useTranslation();
  const nameOf = usePersonName();
  const { lat, lon } = space.location;
  const camera = useMemo(
    () => ({ bounds: boundsAround({ lat, lon }, SURROUNDINGS_M) }),
    [lat, lon],
  );

  return (
    <Card rows>
      <MapBoundary>
        <View style={styles.map}>
          <Map still label={t('explore.map.around', { address: space.address })} camera={camera}>
            <MapMarker location={space.location}>
              <PricePin selected icon="parking" />
            </MapMarker>
          </Map>
        </View>
      </MapBoundary>
      <Row
        icon="home-group"
        label={space.marketplaceName}
        detail={t('explore.space.marketplace')}
        onPress={onMarketplacePress}
      />
      <Row
        icon="account-outline"
        label={nameOf(space.owner)}
        detail={t('explore.space.owner')}
        last
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 170,
    marginTop: spacing.field,
    marginBottom: spacing.xs,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
});
