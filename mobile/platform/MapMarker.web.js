import L from 'leaflet';
import { useContext, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useLatest } from '../hooks/useLatest';
import { LeafletContext } from './leaflet/context.web';

/** React draws the child inside Leaflet's marker, so no text ever passes as HTML. */
export default function MapMarker({ location, label, centred, layer = 0, onPress, children }) {
  const map = useContext(LeafletContext);
  const [element, setElement] = useState(null);
  const latestOnPress = useLatest(onPress);
  const { lat, lon } = location;
  const isButton = Boolean(onPress);

  useEffect(() => {
    const marker = L.marker([lat, lon], {
      icon: L.divIcon({ className: '', iconSize: null }),
      zIndexOffset: layer * 1000,
      interactive: isButton,
      keyboard: isButton,
      autoPanOnFocus: false,
    }).addTo(map);
    marker.on('click', () => latestOnPress.current());
    marker.on('keydown', ({ originalEvent }) => {
      if (['Enter', ' '].includes(originalEvent.key)) latestOnPress.current();
    });
    const icon = marker.getElement();
    Object.assign(icon.style, { translate: `-50% ${centred ? -50 : -100}%`, width: 'max-content' });
    if (label) icon.setAttribute('aria-label', label);
    setElement(icon);
    return () => marker.remove();
  }, [map, lat, lon, label, centred, layer, isButton, latestOnPress]);

  return element && createPortal(children, element);
}
