import { clip } from '@naboplass/domain/intervals';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';

/** A range drawn left to right. `layers` are `{intervals, color}`, the last on top. */
export default function TimeBar({ range, layers, height = 10 }) {
  const share = (length) => `${(100 * length) / (range.end - range.start)}%`;
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {layers.flatMap(({ intervals, color }, layer) =>
        clip(intervals, range).map(({ start, end }) => (
          <View
            key={`${layer} ${start}`}
            style={[
              styles.part,
              {
                left: share(start - range.start),
                width: share(end - start),
                backgroundColor: color,
              },
            ]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.hairline },
  part: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
});
