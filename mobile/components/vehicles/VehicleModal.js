import { vehicleSchema } from '@naboplass/domain/schemas/account';
import { VEHICLE_PRESETS } from '@naboplass/domain/vehicle';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveVehicleMutation } from '../../store/accountApi';
import Button from '../ui/Button';
import ChipGroup from '../ui/ChipGroup';
import Dialog from '../ui/Dialog';
import ErrorNotice from '../ui/ErrorNotice';
import Field from '../ui/Field';
import FormField from '../ui/FormField';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Toggle from '../ui/Toggle';

const BLANK = { plate: '', lengthCm: '', heightCm: '', isEv: false };
const KINDS = Object.keys(VEHICLE_PRESETS);

/** Adds a vehicle, or edits the one given. */
export default function VehicleModal({ vehicle, onSaved, onClose }) {
  const { t } = useTranslation();
  const [saveVehicle] = useSaveVehicleMutation();
  const form = useSchemaForm(vehicleSchema, vehicle ?? BLANK, async (values) => {
    const saved = await saveVehicle({ ...values, id: vehicle?.id }).unwrap();
    onSaved?.(saved);
    onClose();
  });
  const { lengthCm, heightCm, isEv } = useWatch({ control: form.control });
  const kind = KINDS.find(
    (name) =>
      VEHICLE_PRESETS[name].lengthCm === lengthCm && VEHICLE_PRESETS[name].heightCm === heightCm,
  );

  function handleKindChange(name) {
    for (const [field, cm] of Object.entries(VEHICLE_PRESETS[name]))
      form.setValue(field, cm, { shouldValidate: true, shouldDirty: true });
  }

  return (
    <Dialog
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button title={t('common.save')} writes busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <FormField
        form={form}
        name="plate"
        label={t('vehicles.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field label={t('vehicles.kind')}>
        <ChipGroup
          label={t('vehicles.kind')}
          options={KINDS.map((value) => ({ value, label: t(`vehicles.kinds.${value}`) }))}
          value={kind}
          onChange={handleKindChange}
        />
      </Field>
      <Stack row>
        <FormField
          grow
          form={form}
          name="lengthCm"
          label={t('vehicles.length')}
          inputMode="decimal"
        />
        <FormField
          grow
          form={form}
          name="heightCm"
          label={t('vehicles.height')}
          inputMode="decimal"
        />
      </Stack>
      <Text variant="caption">{t('vehicles.sizeHint')}</Text>
      <Toggle
        label={t('vehicles.isEv')}
        value={isEv}
        onChange={(value) => form.setValue('isEv', value, { shouldDirty: true })}
      />
    </Dialog>
  );
}
