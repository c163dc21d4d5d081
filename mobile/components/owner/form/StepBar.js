import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

/** How far the form has come. Any step can be opened from it. */
export default function StepBar({ steps, current, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.bar}>
      {steps.map((step, index) => {
        const label = t(`owner.steps.${step.name}.name`);
        const color = step === current ? 'brand' : 'secondary';
        return (
          <Touchable
            key={step.name}
            role="tab"
            label={label}
            aria-selected={step === current}
            onPress={() => onChange(step)}
            style={styles.step}
          >
            <Icon name={step.icon} color={color} />
            <Text variant="tab" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <View style={[styles.line, index <= steps.indexOf(current) && styles.reached]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, minHeight: sizes.touch, alignItems: 'center', gap: 2 },
  line: {
    alignSelf: 'stretch',
    height: 4,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
  reached: { backgroundColor: colors.brand },
});
