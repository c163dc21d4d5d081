// Stands in for react-native-maps. A test moves the map by firing `regionChangeComplete` on it.
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const nativeMap = { animateToRegion: jest.fn(), animateCamera: jest.fn(), draw: jest.fn() };

export const Marker = (props) => <View accessible {...props} />;
export const Circle = View;

export default function MapView({ ref, onMapReady, ...props }) {
  nativeMap.draw();
  useImperativeHandle(ref, () => nativeMap);
  useEffect(() => void onMapReady(), [onMapReady]);
  return <View {...props} />;
}
