import { formatMinute } from '@naboplass/domain/format';
import { clip, covers, toInterval } from '@naboplass/domain/intervals';
import { MINUTES_PER_DAY } from '@naboplass/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, sizes, spacing } from '../../../theme';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

/** A day's free hours in words and as a bar, on which the chosen stay is marked. */
export default function FreeDayRow({ day, stay, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, range, free, state } = day;
  const chosen = clip([toInterval(stay)], range);
  const isFree = state === 'free';

  function hours() {
    if (!isFree) return t(`explore.calendar.${state}`);
    if (covers(free, range)) return t('explore.calendar.allDay');
    const until = (end) => (end === range.end ? formatMinute(MINUTES_PER_DAY) : format.time(end));
    return free.map(({ start, end }) => `${format.time(start)}–${until(end)}`).join(', ');
  }

  const share = (ms) => `${(100 * ms) / (range.end - range.start)}%`;
  const place = ({ start, end }) => ({
    left: share(start - range.start),
    width: share(end - start),
  });
  const Container = isFree ? Touchable : View;

  return (
    <Container
      {...(isFree && { onPress, label: `${format.day(date)}: ${hours()}` })}
      style={[styles.row, chosen.length > 0 && styles.chosenRow]}
    >
      <Stack row spread>
        <Text variant="captionStrong" color={chosen.length > 0 ? 'brand' : 'body'}>
          {format.day(date)}
        </Text>
        <Text
          variant={isFree ? 'captionStrong' : 'caption'}
          color={isFree ? 'success' : 'secondary'}
          style={styles.hours}
        >
          {hours()}
        </Text>
      </Stack>
      <View style={styles.track}>
        {free.map((part) => (
          <View key={part.start} style={[styles.free, place(part)]} />
        ))}
        {chosen.map((part) => (
          <View key={part.start} style={[styles.chosen, place(part)]} />
        ))}
      </View>
    </Container>
  );
}

const bar = { position: 'absolute', borderRadius: radii.pill };

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    gap: 6,
    padding: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.small,
  },
  chosenRow: { backgroundColor: colors.panel },
  hours: { flexShrink: 1, textAlign: 'right' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.hairline },
  free: { ...bar, height: 6, opacity: 0.55, backgroundColor: colors.success },
  chosen: { ...bar, top: -2, height: 10, minWidth: 10, backgroundColor: colors.brand },
});
