import { useTranslation } from 'react-i18next';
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
        <Stack row>
          <Stack grow gap={0}>
            <Text variant="rowStrong">{line.spaceTitle}</Text>
            <Text variant="caption">{format.stay(line)}</Text>
          </Stack>
          <Text variant="figure" color={state === 'refunded' ? 'secondary' : undefined}>
            {format.money(line.amountOre)}
          </Text>
        </Stack>
        <Stack row wrap gap="sm">
          <StatusPill
            text={t(`money.earnings.states.${state}`)}
            tone={EARNING_STATES[state].tone}
          />
          <Text variant="caption" style={{ flexShrink: 1 }}>
            {outlook()}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}
