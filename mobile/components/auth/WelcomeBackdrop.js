import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { brandAlpha, colors } from '../../theme';

const HOUSES = [
  { x: -14, width: 86, height: 120 },
  { x: 78, width: 70, height: 84 },
  { x: 154, width: 92, height: 140 },
  { x: 252, width: 66, height: 96 },
  { x: 324, width: 84, height: 124 },
];
const GROUND = 180;

const windowsOf = ({ x, width, height }) =>
  [0.22, 0.6].flatMap((share) =>
    [14, 48, 82]
      .filter((drop) => drop < height - 40)
      .map((drop) => [x + width * share, GROUND - height + drop]),
  );

/** A washed row of town houses. */
export default function WelcomeBackdrop() {
  return (
    <View aria-hidden style={styles.street}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 390 ${GROUND}`}
        preserveAspectRatio="xMidYMax slice"
      >
        {HOUSES.map((house) => (
          <G key={house.x}>
            <Path
              d={`M${house.x} ${GROUND}v${-house.height}l${house.width / 2} -30l${house.width / 2} 30v${house.height}z`}
              fill={brandAlpha(0.13)}
            />
            {windowsOf(house).map(([x, y]) => (
              <Rect
                key={`${x},${y}`}
                x={x}
                y={y}
                width={house.width * 0.18}
                height={20}
                rx={3}
                fill={colors.panel}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ street: { width: '100%', aspectRatio: 390 / GROUND } });
