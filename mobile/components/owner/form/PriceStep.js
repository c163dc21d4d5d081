import { priceHours } from '@naboplass/domain/price';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useMeQuery } from '../../../store/accountApi';
import Button from '../../ui/Button';
import ChipGroup from '../../ui/ChipGroup';
import Field from '../../ui/Field';
import FigureStrip from '../../ui/FigureStrip';
import FormField from '../../ui/FormField';
import Notice from '../../ui/Notice';
import Stack from '../../ui/Stack';
import Toggle from '../../ui/Toggle';
import { readField } from './draft';

const SUGGESTED_KRONER = [0, 10, 20, 30];
const CANCELLATION_HOURS = [0, 2, 24, 48];

export default function PriceStep({ form, values, marketplace }) {
  const { t } = useTranslation();
  const { money, price } = useFormat();
  const navigation = useNavigation();
  const { data: me } = useMeQuery();
  const priceOrePerHour = readField(values, 'priceOrePerHour');
  const platformFeePct = marketplace?.platformFeePct;
  const hour =
    priceOrePerHour > 0 &&
    platformFeePct !== undefined &&
    priceHours({ priceOrePerHour, platformFeePct }, 1);

  const prices = SUGGESTED_KRONER.map((kroner) => ({
    value: kroner * 100,
    label: price(kroner * 100),
  }));
  const notices = [...new Set([...CANCELLATION_HOURS, values.cancellationHours])].map((count) => ({
    value: count,
    label: count ? t('owner.price.hoursBefore', { count }) : t('owner.price.untilStart'),
  }));

  return (
    <>
      <Stack gap="xs">
        <FormField
          form={form}
          name="priceOrePerHour"
          label={t('owner.fields.priceOrePerHour')}
          inputMode="decimal"
          selectTextOnFocus
          hint={t('owner.price.hint')}
        />
        <ChipGroup
          label={t('owner.price.suggestions')}
          options={prices}
          value={priceOrePerHour}
          onChange={(ore) => form.setValue('priceOrePerHour', String(ore / 100))}
        />
      </Stack>
      {hour && (
        <FigureStrip
          figures={[
            { value: money(hour.totalOre), label: t('owner.price.driverPays') },
            { value: money(hour.feeOre), label: t('common.fee') },
            { value: money(hour.rentOre), label: t('owner.price.youGet') },
          ]}
        />
      )}
      {priceOrePerHour > 0 && me?.payoutsEnabled === false && (
        <Notice tone="waiting" icon="bank-outline" text={t('owner.price.needsPayouts')}>
          <Button
            compact
            variant="secondary"
            title={t('owner.setUpPayouts')}
            onPress={() => navigation.navigate('Payouts')}
          />
        </Notice>
      )}
      <Toggle
        label={t('owner.fields.instantBook')}
        hint={t(values.instantBook ? 'owner.price.instantOn' : 'owner.price.instantOff')}
        value={values.instantBook}
        onChange={(value) => form.setValue('instantBook', value)}
      />
      <Field label={t('owner.fields.cancellationHours')} hint={t('owner.price.cancellationHint')}>
        <ChipGroup
          label={t('owner.fields.cancellationHours')}
          options={notices}
          value={values.cancellationHours}
          onChange={(hours) => form.setValue('cancellationHours', hours)}
        />
      </Field>
    </>
  );
}
