import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, sizes, spacing, type } from '../../theme';
import Field from './Field';
import { useMaxScale } from './useMaxScale';

export default function TextField({ label, hint, reason, grow, style, ...input }) {
  const limit = useMaxScale();
  return (
    <Field label={label} hint={hint} reason={reason} grow={grow}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(reason)}
        placeholderTextColor={colors.secondary}
        {...limit}
        {...input}
        style={[styles.input, input.multiline && styles.multiline, reason && styles.refused, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.row,
    lineHeight: undefined,
    minHeight: sizes.input,
    paddingHorizontal: spacing.card + 2,
    borderRadius: sizes.input / 2,
    backgroundColor: colors.input,
    outlineColor: colors.brand,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.field,
    borderRadius: radii.modal,
    textAlignVertical: 'top',
  },
  refused: { backgroundColor: colors.errorTint },
});
