import { Text as NativeText } from 'react-native';
import { colors, type } from '../../theme';

/** `variant` is a key of the theme's type, and `color` of its colours. */
export default function Text({ variant = 'body', color, center, heading, style, ...props }) {
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? 2 : undefined}
      {...props}
      style={[
        type[variant],
        color && { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
