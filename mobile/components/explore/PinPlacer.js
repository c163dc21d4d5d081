import { OSLO_CENTRE, distanceM } from '@naboplass/domain/geo';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Map from '../../platform/Map';
import { radii } from '../../theme';
import { boundsAround } from '@naboplass/domain/plane';
import Notice from '../ui/Notice';
import MapBoundary from './map/MapBoundary';
import Reticle from './map/Reticle';

const CLOSE_UP_M = 80;
const TOWN_M = 1200;
// Zooming shifts the centre by a pixel or two, which is no move of the pin.
const LEAST_MOVE = 0.01;

function cameraFor(location, radiusKm) {
  if (!location) return { bounds: boundsAround(OSLO_CENTRE, TOWN_M) };
  return { bounds: boundsAround(location, radiusKm ? radiusKm * 1150 : CLOSE_UP_M) };
}

/** A map that moves under a fixed ring. `onChange` gets the point where the user leaves it. */
export default function PinPlacer({ location, area, style, onChange }) {
  const { t } = useTranslation();
  const { lat, lon } = location ?? {};
  const radiusKm = area?.radiusKm;
  const [camera, setCamera] = useState(() => cameraFor(location, radiusKm));
  const shown = useRef({ lat, lon, radiusKm });
  const isMoving = useRef(false);

  useEffect(() => {
    const last = shown.current;
    if (last.lat === lat && last.lon === lon && last.radiusKm === radiusKm) return;
    shown.current = { lat, lon, radiusKm };
    isMoving.current = false;
    setCamera(cameraFor(lat === undefined ? null : { lat, lon }, radiusKm));
  }, [lat, lon, radiusKm]);

  function handleViewChange({ centre, bounds }) {
    if (!isMoving.current) return;
    isMoving.current = false;
    const reachM = distanceM(centre, { lat: bounds.north, lon: bounds.east });
    if (location && distanceM(centre, location) < reachM * LEAST_MOVE) return;
    shown.current = { ...centre, radiusKm };
    onChange(centre);
  }

  return (
    <MapBoundary fallback={<Notice tone="neutral" text={t('explore.map.noPin')} />}>
      <View style={[styles.frame, style]}>
        <Map
          keepsCentre
          label={t('explore.map.placePin')}
          camera={camera}
          area={area?.centre ? area : undefined}
          onGesture={() => (isMoving.current = true)}
          onViewChange={handleViewChange}
        />
        <Reticle />
      </View>
    </MapBoundary>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: radii.card, overflow: 'hidden' },
});
