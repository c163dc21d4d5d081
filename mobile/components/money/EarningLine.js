import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import StatusPill from '../ui/StatusPill';
import Text from '../ui/Text';
import PriceHeading from './PriceHeading';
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
          <PriceHeading
            title={line.spaceTitle}
            ore={line.amountOre}
            color={state === 'refunded' ? 'secondary' : undefined}
          />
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

const styles = StyleSheet.create({ wrapping: { flexShrink: 1 } });
