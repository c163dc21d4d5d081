import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import StatusPill from '../ui/StatusPill';
import Text from '../ui/Text';
import { EARNING_STATES } from './earningStates';

export default function EarningLine({ line, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, waitingFor, releaseAt, paidAt } = line;

  function outlook() {
    if (state === 'refunded') return t('money.lines.payout.cancelled');
    if (state === 'transferred') return format.dayTime(paidAt);
    if (waitingFor) return t(`money.waitingFor.${waitingFor}`);
    return t('money.lines.payout.scheduled', { time: format.dayTime(releaseAt) });
  }

  return (
    <Card onPress={onPress}>
      <Stack gap="sm">
        <Stack gap={0}>
          <Stack row spread>
            <Text variant="rowStrong" style={styles.wrapping}>
              {line.spaceTitle}
            </Text>
            <Text
              variant="figure"
              color={state === 'refunded' ? 'secondary' : undefined}
              style={styles.amount}
            >
              {format.money(line.amountOre)}
            </Text>
          </Stack>
          <Text variant="caption">{format.stay(line)}</Text>
        </Stack>
        <Stack row wrap gap="sm">
          <StatusPill
            text={t(`money.earnings.states.${state}`)}
            tone={EARNING_STATES[state].tone}
          />
          <Text variant="caption" style={styles.wrapping}>
            {outlook()}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ wrapping: { flexShrink: 1 }, amount: { flexShrink: 0 } });
