import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import StatusPill from '../ui/StatusPill';
import Text from '../ui/Text';

const PILLS = {
  not_started: { tone: 'neutral', icon: 'bank-outline' },
  details_needed: { tone: 'waiting', icon: 'progress-clock' },
  active: { tone: 'success', icon: 'check-circle-outline' },
  paused: { tone: 'error', icon: 'pause-circle-outline' },
};

export default function PayoutStatus({ state, needs }) {
  const { t } = useTranslation();
  const words = (part) => t(`money.payouts.states.${state}.${part}`);
  return (
    <Card aria-live="polite">
      <Stack gap="sm">
        <StatusPill text={words('name')} {...PILLS[state]} />
        <Text variant="subheader" heading>
          {words('title')}
        </Text>
        <Text>{words('message')}</Text>
        {needs && <Text variant="bodyStrong">{t(`money.payouts.needs.${needs}`)}</Text>}
      </Stack>
    </Card>
  );
}
