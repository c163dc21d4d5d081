import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SERVER_URL } from '../../platform/serverUrl';
import { selectToken } from '../../store/sessionSlice';
import SpacePlaceholder from './SpacePlaceholder';

/** One of a space's `photos`, sized by `style`. The drawing shows without one, and until it loads. */
export default function SpacePhoto({ path, thumb, label = '', style }) {
  const token = useSelector(selectToken);
  const source = useMemo(
    () => ({
      uri: `${SERVER_URL}${path}${thumb ? '?size=thumb' : ''}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [path, thumb, token],
  );
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      <SpacePlaceholder />
      {path ? (
        <Image
          source={source}
          accessibilityLabel={label}
          alt={label}
          contentFit="cover"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
