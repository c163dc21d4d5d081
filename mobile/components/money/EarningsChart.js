import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing } from '../../theme';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { EARNING_STATES } from './earningStates';

const PLOT_HEIGHT = 120;
const LAYERS = Object.entries(EARNING_STATES).filter(([, { fill }]) => fill);

/** A bar for each month. Pressing one picks the month, and pressing it again the whole year. */
export default function EarningsChart({ months, selected, onSelect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const highestOre = Math.max(...months.map(({ earnedOre }) => earnedOre));
  const heightOf = (ore) => (ore === 0 ? 0 : Math.max(2, (ore / highestOre) * PLOT_HEIGHT));

  return (
    <View role="radiogroup" aria-label={t('money.earnings.byMonth')}>
      <Text variant="small" aria-hidden style={styles.scale}>
        {format.money(highestOre)}
      </Text>
      <View style={styles.months}>
        {months.map(({ month, ...amounts }) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={month === selected}
            label={`${format.month(month)}: ${format.money(amounts.earnedOre)}`}
            onPress={() => onSelect(month === selected ? undefined : month)}
            style={[styles.month, month === selected && styles.selected]}
          >
            <View style={styles.plot}>
              <View style={styles.bar}>
                {LAYERS.map(([state, { fill }]) => (
                  <View
                    key={state}
                    style={{ height: heightOf(amounts[`${state}Ore`]), backgroundColor: fill }}
                  />
                ))}
              </View>
            </View>
            <Text
              variant="small"
              color={month === selected ? 'brand' : undefined}
              center
              maxFontSizeMultiplier={1.5}
            >
              {format.calendar(month, 'LLLLL')}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { borderBottomWidth: 1, borderColor: colors.hairline },
  months: { flexDirection: 'row' },
  month: { flex: 1, gap: spacing.xs, paddingBottom: spacing.xs, borderRadius: radii.small },
  selected: { backgroundColor: colors.brandTint },
  plot: {
    height: PLOT_HEIGHT + 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  bar: {
    width: '62%',
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
});
