import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../../theme';

/** The red ring that stays in the middle of a map. */
export default function Reticle() {
  const line = { stroke: colors.destructive, strokeWidth: 2, strokeLinecap: 'round' };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
      <Svg width={64} height={64} viewBox="-32 -32 64 64">
        <Circle r={19} fill={colors.destructive} fillOpacity={0.08} {...line} />
        <Path d="M0-29v14M0 29V15M-29 0h14M29 0H15" {...line} />
        <Circle r={4.5} fill={colors.destructive} stroke={colors.page} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
