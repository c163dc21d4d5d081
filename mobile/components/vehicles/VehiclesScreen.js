import { formatPlate } from '@naboplass/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemoveVehicleMutation, useVehiclesQuery } from '../../store/accountApi';
import { spacing } from '../../theme';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmModal from '../ui/ConfirmModal';
import EmptyState from '../ui/EmptyState';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import QueryStatus from '../ui/QueryStatus';
import Screen from '../ui/Screen';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import VehicleModal from './VehicleModal';

export default function VehiclesScreen() {
  const { t } = useTranslation();
  const query = useVehiclesQuery();
  const [removeVehicle] = useRemoveVehicleMutation();
  const [editing, setEditing] = useState(null);
  const [removing, setRemoving] = useState(null);
  const vehicles = query.data;

  return (
    <Screen
      title={t('vehicles.title')}
      onRefresh={query.refetch}
      footer={
        <Button title={t('vehicles.add')} icon="plus" writes onPress={() => setEditing({})} />
      }
    >
      {!vehicles && <QueryStatus query={query} />}
      {vehicles?.length === 0 && (
        <EmptyState
          icon="car-outline"
          title={t('vehicles.emptyTitle')}
          message={t('vehicles.emptyMessage')}
        />
      )}
      {vehicles?.map((vehicle) => {
        const plate = formatPlate(vehicle.plate);
        return (
          <Card key={vehicle.id} style={styles.card}>
            <Stack row gap={0}>
              <Stack row grow>
                <Icon name={vehicle.isEv ? 'car-electric-outline' : 'car-outline'} size={28} />
                <Stack grow gap={0}>
                  <Text variant="subheader">{plate}</Text>
                  <Text variant="caption">{t('vehicles.size', vehicle)}</Text>
                </Stack>
              </Stack>
              <IconButton
                icon="pencil-outline"
                label={t('vehicles.editNamed', { plate })}
                onPress={() => setEditing({ vehicle })}
              />
              <IconButton
                icon="trash-can-outline"
                color="destructive"
                label={t('vehicles.removeNamed', { plate })}
                onPress={() => setRemoving(vehicle)}
              />
            </Stack>
          </Card>
        );
      })}
      {editing && <VehicleModal vehicle={editing.vehicle} onClose={() => setEditing(null)} />}
      {removing && (
        <ConfirmModal
          destructive
          title={t('vehicles.removeNamed', { plate: formatPlate(removing.plate) })}
          message={t('vehicles.removeMessage')}
          confirmTitle={t('common.remove')}
          onConfirm={() => removeVehicle(removing.id).unwrap()}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: spacing.xs } });
