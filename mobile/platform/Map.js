import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';
import { brandAlpha, colors } from '../theme';

const TILE_SIZE = 256;
const QUIET_STYLE = [{ featureType: 'poi', stylers: [{ visibility: 'off' }] }];

const hasGoogleKey = () => Constants.expoConfig.extra.hasGoogleMaps[Platform.OS];

/** Android's map crashes the app without a key. iOS then shows the system's own. */
export const canShowMap = () => Platform.OS === 'ios' || hasGoogleKey();

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

const toRegion = ({ south, west, north, east }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const toView = ({ latitude, longitude, latitudeDelta, longitudeDelta }, width) => ({
  centre: { lat: latitude, lon: longitude },
  zoom: Math.log2((360 * width) / TILE_SIZE / longitudeDelta),
  bounds: {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  },
});

/**
 * Fills its parent; its children are MapMarkers. It moves whenever `camera` is a new object:
 * `{bounds}`, as the first must be, or `{centre}`, which keeps the zoom. `padding` is the `{top,
 * bottom}` that other things cover, and `onViewChange` gets the `{centre, bounds, zoom}` of the
 * rest. `onGesture` says that the user is moving the map. A `still` map cannot be moved.
 */
export default function Map(props) {
  const { label, camera, padding, area, still, children } = props;
  const { onViewChange, onGesture, onPress } = props;
  const map = useRef(null);
  const { width } = useWindowDimensions();
  const [initialRegion] = useState(() => toRegion(camera.bounds));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    if (camera.bounds) map.current.animateToRegion(toRegion(camera.bounds));
    else map.current.animateCamera({ center: toCoordinate(camera.centre) });
  }, [camera, isReady]);

  function handleRegionChange(region, details) {
    if (details?.isGesture) onGesture?.();
    onViewChange?.(toView(region, width));
  }

  return (
    <MapView
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      pointerEvents={still ? 'none' : 'auto'}
      liteMode={still}
      provider={hasGoogleKey() ? PROVIDER_GOOGLE : undefined}
      customMapStyle={QUIET_STYLE}
      initialRegion={initialRegion}
      mapPadding={isReady && padding ? { left: 0, right: 0, ...padding } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      scrollDuringRotateOrZoomEnabled={!props.keepsCentre}
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => onGesture?.()}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
    >
      {area && (
        <Circle
          center={toCoordinate(area.centre)}
          radius={area.radiusKm * 1000}
          strokeColor={colors.brand}
          fillColor={brandAlpha(0.08)}
        />
      )}
      {children}
    </MapView>
  );
}
