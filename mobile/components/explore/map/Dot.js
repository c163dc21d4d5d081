import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes } from '../../../theme';

/** A disc in a halo: a cluster, the user, or the searched place. `color` is a theme key. */
export default function Dot({ color, size, children }) {
  const backgroundColor = colors[color];
  return (
    <View style={styles.target}>
      <View style={[styles.halo, { backgroundColor }]} />
      <View style={[styles.disc, { backgroundColor, minWidth: size, minHeight: size }]}>
        {children}
      </View>
    </View>
  );
}

const round = { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  target: { ...round, width: sizes.touch, height: sizes.touch },
  halo: { ...round, position: 'absolute', width: '100%', height: '100%', opacity: 0.18 },
  disc: { ...round, borderWidth: 2.5, borderColor: colors.page, ...shadows.button },
});
