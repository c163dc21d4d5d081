import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useGiveUpCheckoutMutation } from '../../../store/bookingsApi';
import CardSheet from '../../money/CardSheet';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import ConfirmModal from '../../ui/ConfirmModal';
import FigureStrip from '../../ui/FigureStrip';
import Notice from '../../ui/Notice';
import PriceRows from '../../ui/PriceRows';
import Screen from '../../ui/Screen';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import StayRows from '../StayRows';
import { useHoldCountdown } from './useHoldCountdown';

const TONES = { submitted: 'brand', declined: 'error', timeout: 'waiting', unreachable: 'waiting' };

function situationOf(checkout, outcome) {
  if (outcome === 'submitted' || outcome === 'timeout') return outcome;
  if (outcome === 'declined' || checkout.paymentStatus === 'failed') return 'declined';
  return checkout.clientSecret ? null : 'unreachable';
}

export default function HeldCheckout({ title, checkout, opensSheet, onPayingChange, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const left = useHoldCountdown(checkout);
  const [giveUp] = useGiveUpCheckoutMutation();
  const [isGivingUp, setIsGivingUp] = useState(false);
  const [outcome, setOutcome] = useState(null);
  // The sheet keeps the secrets that it was opened with, though each refetch brings new ones.
  const [inSheet, setInSheet] = useState(opensSheet && checkout.clientSecret ? checkout : null);
  useEffect(() => onPayingChange(Boolean(inSheet)), [inSheet, onPayingChange]);

  function handleSheetClose(result) {
    setInSheet(null);
    setOutcome(result);
    onRefresh();
  }

  async function handleGiveUp() {
    const { bookingId } = await giveUp(checkout.id).unwrap();
    if (!bookingId) navigation.popTo('Tabs');
  }

  const situation = situationOf(checkout, outcome);
  const total = money(checkout.totalOre);
  const footer = (
    <>
      <Button
        writes
        title={
          situation === 'declined'
            ? t('bookings.checkout.otherCard')
            : t('bookings.checkout.pay', { amount: total })
        }
        busy={Boolean(inSheet) || situation === 'submitted'}
        disabled={!checkout.clientSecret}
        onPress={() => setInSheet(checkout)}
      />
      <Button
        writes
        compact
        variant="destructive"
        title={t('bookings.checkout.giveUp')}
        disabled={Boolean(inSheet)}
        onPress={() => setIsGivingUp(true)}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer} onRefresh={onRefresh}>
      {situation && !inSheet && (
        <Notice tone={TONES[situation]} text={t(`bookings.checkout.${situation}`)} />
      )}
      <Card>
        <Stack gap={2}>
          <Text variant="subheader">{checkout.space.title}</Text>
          <Text variant="caption">{checkout.space.address}</Text>
        </Stack>
        <FigureStrip
          figures={[
            { value: left.text, label: t('bookings.checkout.timeLeft') },
            { value: total, label: t('bookings.checkout.toPay') },
          ]}
        />
        <Text variant="caption">{t('bookings.checkout.holding')}</Text>
      </Card>
      <Card rows>
        <StayRows stay={checkout} />
        <PriceRows amounts={checkout} stay={checkout} />
      </Card>
      {inSheet && <CardSheet checkout={inSheet} onClose={handleSheetClose} />}
      {isGivingUp && (
        <ConfirmModal
          destructive
          title={t('bookings.checkout.giveUp')}
          message={t('bookings.checkout.giveUpMessage')}
          confirmTitle={t('bookings.checkout.giveUpConfirm')}
          onConfirm={handleGiveUp}
          onClose={() => setIsGivingUp(false)}
        />
      )}
    </Screen>
  );
}
