import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Checkbox({ label, value, onChange, disabled }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
