import L from 'leaflet';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/ui/Text';
import { useFormat } from '../../hooks/useFormat';
import { useConfigQuery } from '../../store/accountApi';
import { colors, spacing } from '../../theme';
import Backdrop from './Backdrop.web';
import { LeafletContext } from './context.web';
import { metresPerPixel, roundDistance } from './scale.web';

const LONGEST_SCALE = 64;

/** What lies under the markers: the operator's tiles, else our own drawing. And the scale. */
export default function Ground({ bottom, ringsFrom }) {
  const map = useContext(LeafletContext);
  const format = useFormat();
  const { data: config } = useConfigQuery();
  const [failedTiles, setFailedTiles] = useState(false);
  const [resolution, setResolution] = useState(() => metresPerPixel(map));
  const tileUrl = failedTiles ? null : config?.tileUrl;

  useEffect(() => {
    const measure = () => setResolution(metresPerPixel(map));
    map.on('moveend', measure);
    return () => map.off('moveend', measure);
  }, [map]);

  useEffect(() => {
    if (!tileUrl) return undefined;
    const tiles = L.tileLayer(tileUrl, { maxZoom: map.getMaxZoom() }).addTo(map);
    let hasTile = false;
    tiles.once('tileload', () => (hasTile = true));
    tiles.once('load', () => setFailedTiles(!hasTile));
    return () => tiles.remove();
  }, [map, tileUrl]);

  const scaleM = roundDistance(LONGEST_SCALE * resolution);
  return (
    <>
      {!tileUrl && <Backdrop ringsFrom={ringsFrom} />}
      <View style={[styles.corner, { bottom: bottom + spacing.sm }]}>
        <View aria-hidden style={styles.plate}>
          <Text variant="tab" color="mapLabel" allowFontScaling={false}>
            {format.distance(scaleM)}
          </Text>
          <View style={[styles.scale, { width: scaleM / resolution }]} />
        </View>
        {tileUrl && (
          <Text variant="tab" color="mapLabel" style={styles.plate}>
            {config.tileCredit}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: spacing.field,
    maxWidth: '34%',
    gap: 2,
    pointerEvents: 'none',
  },
  plate: { alignSelf: 'flex-start', padding: 3, borderRadius: 4, backgroundColor: colors.frost },
  scale: { height: 4, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.mapLabel },
});
