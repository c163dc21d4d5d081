import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { colors, type } from '../../theme';
import { MaxScaleContext } from './Pinned';

/** `variant` is a key of the theme's type, and `color` of its colours. */
export default function Text({ variant = 'body', color, center, heading, style, ...props }) {
  const inherited = useContext(MaxScaleContext);
  const maxScale =
    props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? inherited);
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? 2 : undefined}
      {...props}
      maxFontSizeMultiplier={maxScale}
      // The web ignores that limit; with this the browser tests apply it as a phone does.
      dataSet={{ ...props.dataSet, maxScale }}
      style={[
        type[variant],
        color && { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
