import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Stack from '../../ui/Stack';
import StatusPill from '../../ui/StatusPill';
import Text from '../../ui/Text';
import { useHoldCountdown } from './useHoldCountdown';

/** Leads back to a checkout that was left unpaid, as when the app was closed. */
export default function HeldCheckoutCard({ checkout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const left = useHoldCountdown(checkout);
  if (left.seconds === 0) return null;

  return (
    <Card>
      <StatusPill
        tone="waiting"
        icon="timer-outline"
        text={t('bookings.checkout.heldFor', { time: left.text })}
      />
      <Stack gap={2}>
        <Text variant="rowStrong">{checkout.space.title}</Text>
        <Text>{format.stay(checkout)}</Text>
      </Stack>
      <Button
        compact
        title={t('bookings.checkout.resume')}
        onPress={() => navigation.navigate('Checkout', { checkoutId: checkout.id })}
      />
    </Card>
  );
}
