import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Map from '../../../platform/Map';
import MapMarker from '../../../platform/MapMarker';
import { radii } from '../../../theme';
import { boundsAround } from '@naboplass/domain/plane';
import MapBoundary from './MapBoundary';
import PricePin from './PricePin';

const SURROUNDINGS_M = 110;

/** A still map of the streets round one space. */
export default function SpaceMap({ space: { address, location }, style }) {
  const { t } = useTranslation();
  const { lat, lon } = location;
  const camera = useMemo(
    () => ({ bounds: boundsAround({ lat, lon }, SURROUNDINGS_M) }),
    [lat, lon],
  );
  return (
    <MapBoundary>
      <View style={[styles.frame, style]}>
        <Map still label={t('explore.map.around', { address })} camera={camera}>
          <MapMarker location={location}>
            <PricePin selected icon="parking" />
          </MapMarker>
        </Map>
      </View>
    </MapBoundary>
  );
}

const styles = StyleSheet.create({
  frame: { height: 170, borderRadius: radii.small, overflow: 'hidden' },
});
