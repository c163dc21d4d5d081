import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** A car in its bay beside a parking sign, for a space without photos. */
export default function SpacePlaceholder() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 120" preserveAspectRatio="xMidYMid slice">
      <Rect width="160" height="120" fill={colors.brandTint} />
      <Rect y="84" width="160" height="36" fill={colors.pinRim} />
      <Rect x="109" y="50" width="3" height="36" fill={colors.outline} />
      <Rect x="100" y="30" width="21" height="21" rx="5" fill={colors.brand} />
      <Path
        d="M107.5 46V35h4a3.3 3.3 0 0 1 0 6.6h-4"
        fill="none"
        stroke={colors.page}
        strokeWidth="2.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M38 84v-8q0-5 6-6l7-10q2-3 6-3h20q4 0 6 3l7 10q11 1 11 7v7z" fill={colors.brand} />
      <Path d="M50 70l6-9h10v9zM69 70v-9h9l6 9z" fill={colors.brandTint} />
      {[53, 87].map((cx) => (
        <Circle
          key={cx}
          cx={cx}
          cy="85"
          r="5"
          fill={colors.pinRim}
          stroke={colors.wordmark}
          strokeWidth="4"
        />
      ))}
    </Svg>
  );
}
