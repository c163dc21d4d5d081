import { Text as NativeText } from 'react-native';
import { colors, type } from '../../theme';
import { useMaxScale } from './useMaxScale';

/** `variant` is a key of the theme's type, and `color` of its colours. */
export default function Text({ variant = 'body', color, center, heading, style, ...props }) {
  const ownLimit = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  const limit = useMaxScale(ownLimit, props.dataSet);
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? 2 : undefined}
      {...props}
      {...limit}
      style={[
        type[variant],
        color && { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
