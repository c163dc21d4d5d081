import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

const DRAWING_MS = 500;

/**
 * Shows its child on a Map, standing on `location` or `centred` on it. A higher `layer` is in
 * front. Phones take a picture of the child, so give a new `key` when its look changes.
 */
export default function MapMarker({ location, label, centred, layer = 0, onPress, children }) {
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: location.lat, longitude: location.lon }}
      anchor={{ x: 0.5, y: centred ? 0.5 : 1 }}
      centerOffset={{ x: 0, y: centred ? 0 : -22 }}
      zIndex={layer}
      tracksViewChanges={isDrawing}
      accessibilityRole={onPress && 'button'}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}
