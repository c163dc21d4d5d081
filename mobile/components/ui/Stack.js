import { View } from 'react-native';
import { spacing } from '../../theme';

/** Children in a column, or with `row` in a line, `gap` (a theme spacing) apart. */
export default function Stack({ gap = 'field', row, wrap, grow, spread, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap] ?? gap },
        row && { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        grow && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
