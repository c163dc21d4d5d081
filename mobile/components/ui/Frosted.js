import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

/** Fills its parent with frosted glass. The veil keeps text legible where there is no blur. */
export default function Frosted({ children }) {
  return (
    <View style={styles.fill}>
      <BlurView intensity={60} tint="light" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.veil]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  veil: { backgroundColor: colors.frost },
});
