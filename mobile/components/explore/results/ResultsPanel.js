import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { brandAlpha, colors, radii, shadows, spacing } from '../../../theme';
import Frosted from '../../ui/Frosted';
import IconButton from '../../ui/IconButton';
import ResultsHeading from './ResultsHeading';

export const PANEL_INSET = 10;
// A flick counts as if the drag had gone on for this long.
const FLICK_S = 0.15;
const NEXT_STOP = { peek: 'half', half: 'full', full: 'peek' };

const nearestStop = (heights, height) =>
  Object.keys(heights).sort(
    (a, b) => Math.abs(heights[a] - height) - Math.abs(heights[b] - height),
  )[0];

/**
 * The frosted list over the map. It stands at the `stop` `peek`, `half` or `full`, and without
 * `onStopChange` it stays there. `above` rides on its upper edge.
 */
export default function ResultsPanel(props) {
  const { search, results, half, full, bottom, stop, above, onStopChange, children } = props;
  const { t } = useTranslation();
  const [peek, setPeek] = useState(0);
  const heights = { peek, half, full };
  const resting = heights[stop];
  const height = useSharedValue(resting);
  const animated = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => height.set(withTiming(resting)), [height, resting]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(Boolean(onStopChange))
    .activeOffsetY([-6, 6])
    .onUpdate(({ translationY }) =>
      height.set(Math.min(full, Math.max(peek, resting - translationY))),
    )
    .onEnd(({ translationY, velocityY }) => {
      const next = nearestStop(heights, resting - translationY - velocityY * FLICK_S);
      height.set(withTiming(heights[next]));
      onStopChange(next);
    });

  return (
    <View style={[styles.dock, { bottom }]}>
      {stop !== 'full' && above}
      <Animated.View style={[styles.panel, animated]}>
        <Frosted>
          <View style={styles.tint} />
        </Frosted>
        <GestureDetector gesture={drag}>
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) =>
              nativeEvent.layout.height && setPeek(nativeEvent.layout.height)
            }
          >
            <View style={[styles.handle, !onStopChange && styles.unseen]} />
            <ResultsHeading search={search} results={results}>
              {onStopChange && (
                <IconButton
                  icon={stop === 'full' ? 'chevron-down' : 'chevron-up'}
                  label={t(stop === 'full' ? 'explore.results.collapse' : 'explore.results.expand')}
                  onPress={() => onStopChange(NEXT_STOP[stop])}
                />
              )}
            </ResultsHeading>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: PANEL_INSET,
    right: PANEL_INSET,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  panel: { borderRadius: radii.modal, overflow: 'hidden', ...shadows.tabBar },
  handle: {
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: 2,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  tint: { flex: 1, backgroundColor: brandAlpha(0.06) },
  unseen: { opacity: 0 },
});
