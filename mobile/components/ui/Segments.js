import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** Switches between a few views of one page. `options`: `[{value, label}]`. */
export default function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="bodyStrong" color={isChosen ? 'onBrand' : 'body'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.page,
    ...shadows.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.brand },
});
