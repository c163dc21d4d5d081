import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLatest } from '../hooks/useLatest';
import { colors } from '../theme';
import { moveCamera, readView } from './leaflet/camera.web';
import { LeafletContext } from './leaflet/context.web';
import Ground from './leaflet/Ground.web';

const GESTURES = ['wheel', 'dblclick', 'touchmove'];
const MOVING_KEYS = /^(Arrow|[-+=_]$)/;
const WORLD = [
  [-85, -180],
  [85, 180],
];

export const canShowMap = () => true;

function createMap(element, { still, keepsCentre }) {
  const zooms = !still && (keepsCentre ? 'center' : true);
  return L.map(element, {
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    trackResize: false,
    minZoom: 4,
    maxZoom: 19,
    zoomSnap: 0.25,
    maxBounds: WORLD,
    dragging: !still,
    keyboard: !still,
    touchZoom: zooms,
    scrollWheelZoom: zooms,
    doubleClickZoom: zooms,
  });
}

function listen(map, latest) {
  const handleGesture = () => latest.current.onGesture?.();
  for (const name of GESTURES)
    map.getContainer().addEventListener(name, handleGesture, { passive: true });
  map.on({
    dragstart: handleGesture,
    keydown: ({ originalEvent }) => MOVING_KEYS.test(originalEvent.key) && handleGesture(),
    click: () => latest.current.onPress?.(),
    moveend: () => latest.current.onViewChange?.(readView(map, latest.current.padding)),
  });
}

/** Map.js on Leaflet. With `ringsFrom`, a map without tiles shows distances from that point. */
export default function Map(props) {
  const { label, camera, padding, area, ringsFrom, children } = props;
  const container = useRef(null);
  const latest = useLatest(props);
  const [map, setMap] = useState(null);
  // A screen behind another has no size, and a map cannot be aimed without one.
  const [isShown, setIsShown] = useState(false);
  const shownCamera = useRef(null);
  const created = useRef(null);

  useEffect(() => {
    const element = container.current;
    const leaflet = createMap(element, latest.current);
    created.current = leaflet;
    listen(leaflet, latest);
    const observer = new ResizeObserver(() => {
      setIsShown(element.clientHeight > 0);
      if (element.clientHeight > 0) leaflet.invalidateSize();
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      leaflet.remove();
    };
  }, [latest]);

  useEffect(() => {
    if (!isShown || shownCamera.current === camera) return;
    shownCamera.current = camera;
    moveCamera(created.current, camera, latest.current.padding);
    setMap(created.current);
  }, [camera, isShown, latest]);

  const { lat, lon } = area?.centre ?? {};
  const radiusKm = area?.radiusKm;
  useEffect(() => {
    if (!map || !radiusKm) return undefined;
    const look = { color: colors.brand, weight: 1.5, fillOpacity: 0.08, interactive: false };
    const circle = L.circle([lat, lon], { radius: radiusKm * 1000, ...look }).addTo(map);
    return () => circle.remove();
  }, [map, lat, lon, radiusKm]);

  return (
    <View style={styles.frame}>
      <div ref={container} role="group" aria-label={label} style={CONTAINER} />
      {map && (
        <LeafletContext value={map}>
          <Ground bottom={padding?.bottom ?? 0} ringsFrom={ringsFrom} />
          {children}
        </LeafletContext>
      )}
    </View>
  );
}

const CONTAINER = { flex: 1, zIndex: 0, background: colors.mapLand };

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
