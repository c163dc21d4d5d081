import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing } from '../../theme';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import EarningsChart from './EarningsChart';
import { EARNING_STATES } from './earningStates';

/** The year's chart, with the sums of the year or of one `month`. The sums are also its legend. */
export default function EarningsSummary({ earnings, month, onMonthChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The arrows walk from the whole year through its months, for those who find the bars too narrow.
  const periods = [earnings, ...earnings.months];
  const index = Math.max(
    0,
    periods.findIndex((period) => period.month === month),
  );
  const amounts = periods[index];

  const arrow = (step, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      onPress={() => onMonthChange(periods.at((index + step) % periods.length).month)}
    />
  );

  return (
    <Card>
      <Stack>
        <Stack row gap="xs">
          {arrow(-1, 'chevron-left', t('money.earnings.previous'))}
          <Stack grow gap={0} aria-live="polite">
            <Text variant="caption" center>
              {t('money.earnings.earnedIn', {
                period: month ? format.month(month) : earnings.year,
              })}
            </Text>
            <Text variant="figure" center maxFontSizeMultiplier={1.2} style={styles.total}>
              {format.money(amounts.earnedOre)}
            </Text>
          </Stack>
          {arrow(1, 'chevron-right', t('money.earnings.next'))}
        </Stack>
        <EarningsChart months={earnings.months} selected={month} onSelect={onMonthChange} />
        <Stack gap="sm" style={styles.legend}>
          {Object.entries(EARNING_STATES).map(([state, { fill }]) => (
            <Stack key={state} row wrap gap="sm">
              <View style={[styles.swatch, fill ? { backgroundColor: fill } : styles.hollow]} />
              <Text>{t(`money.earnings.states.${state}`)}</Text>
              <Text variant="bodyStrong" style={styles.amount}>
                {format.money(amounts[`${state}Ore`])}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { fontSize: 28, lineHeight: 36 },
  legend: { padding: spacing.field, borderRadius: radii.card, backgroundColor: colors.panel },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  hollow: { borderWidth: 1, borderColor: colors.outline },
  amount: { marginLeft: 'auto' },
});
