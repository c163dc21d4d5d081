import {
  WEEKDAYS_FROM_MONDAY,
  normaliseWindows,
  weekMinutes,
} from '@naboplass/domain/availability';
import { windowsOn } from '@naboplass/domain/schedule';
import { MINUTES_PER_DAY } from '@naboplass/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import HourAxis from './HourAxis';
import TimeBar from './TimeBar';
import { hoursText } from './hoursText';

const NAME_WIDTH = 44;
const ICON_SIZE = 20;

/** The week that the windows give, a bar for each day. With `onDayPress`, a day can be pressed. */
export default function WeekPicture({ windows, onDayPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const layers = [{ intervals: weekMinutes(windows), color: colors.brand }];
  const Day = onDayPress ? Touchable : View;

  return (
    <View style={styles.panel}>
      <HourAxis style={[styles.axis, onDayPress && styles.besideIcons]} />
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        // A day with no hours of its own may still have the end of the night before.
        const own = windowsOn(windows, weekday);
        const hours = hoursText(
          t,
          own.length > 0 ? own : windowsOn(normaliseWindows(windows), weekday),
        );
        const start = weekday * MINUTES_PER_DAY;
        const pressing = onDayPress && { onPress: () => onDayPress(weekday) };
        return (
          <Day key={weekday} {...pressing} style={styles.day}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.name}>
              {format.weekday(weekday, 'EEE')}
            </Text>
            <Stack grow gap={2}>
              <TimeBar range={{ start, end: start + MINUTES_PER_DAY }} layers={layers} />
              <Text variant="small">{hours}</Text>
            </Stack>
            {onDayPress && <Icon name="pencil-outline" size={ICON_SIZE} />}
          </Day>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.field, borderRadius: radii.card, backgroundColor: colors.panel },
  axis: { marginLeft: NAME_WIDTH + spacing.sm },
  besideIcons: { marginRight: ICON_SIZE + spacing.sm },
  day: {
    minHeight: sizes.touch,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { width: NAME_WIDTH, textTransform: 'capitalize' },
});
