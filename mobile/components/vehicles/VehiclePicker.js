import { formatPlate } from '@naboplass/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChosenVehicle } from '../../hooks/useChosenVehicle';
import Button from '../ui/Button';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';
import Select from '../ui/Select';
import Stack from '../ui/Stack';
import VehicleModal from './VehicleModal';

/** Changes the vehicle of `useChosenVehicle`, or adds one without leaving the screen. */
export default function VehiclePicker() {
  const { t } = useTranslation();
  const { vehicle, vehicles, chooseVehicle } = useChosenVehicle();
  const [isAdding, setIsAdding] = useState(false);
  const options = vehicles.map((each) => ({
    value: each.id,
    label: formatPlate(each.plate),
  }));

  return (
    <Field label={t('vehicles.vehicle')}>
      {vehicle ? (
        <Stack row gap="sm">
          <Stack grow>
            <Select
              label={t('vehicles.vehicle')}
              value={vehicle.id}
              options={options}
              onChange={chooseVehicle}
            />
          </Stack>
          <IconButton
            icon="plus"
            variant="grey"
            color="brand"
            label={t('vehicles.add')}
            onPress={() => setIsAdding(true)}
          />
        </Stack>
      ) : (
        <Button
          title={t('vehicles.add')}
          icon="plus"
          variant="secondary"
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <VehicleModal onSaved={({ id }) => chooseVehicle(id)} onClose={() => setIsAdding(false)} />
      )}
    </Field>
  );
}
