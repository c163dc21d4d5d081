import { formatPlate } from '@naboplass/domain/format';
import { VEHICLE_PRESETS } from '@naboplass/domain/vehicle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChosenVehicle } from '../../../hooks/useChosenVehicle';
import { useFormat } from '../../../hooks/useFormat';
import Button from '../../ui/Button';
import ChipGroup from '../../ui/ChipGroup';
import Dialog from '../../ui/Dialog';
import Field from '../../ui/Field';
import Toggle from '../../ui/Toggle';
import MarketplaceFilter from './MarketplaceFilter';

const SWITCHES = ['freeOfCharge', 'hasCharger', 'instantBook'];
const PRICE_STEPS_ORE = [1500, 3000, 5000];

export default function FiltersModal({ search, onClose }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { vehicle, vehicles, chooseVehicle } = useChosenVehicle();
  const [filters, setFilters] = useState(search.filters);
  // A vehicle's id, a kind of car, or `any`.
  const [fit, setFit] = useState(search.size === 'own' ? (vehicle?.id ?? 'any') : search.size);
  const set = (name) => (value) => setFilters({ ...filters, [name]: value });

  const sizes = [
    ...vehicles.map(({ id, plate }) => ({
      value: id,
      label: formatPlate(plate),
      icon: 'car-outline',
    })),
    ...Object.keys(VEHICLE_PRESETS).map((kind) => ({
      value: kind,
      label: t(`vehicles.kinds.${kind}`),
    })),
    { value: 'any', label: t('explore.filters.anySize') },
  ];
  const prices = [
    { value: undefined, label: t('explore.filters.anyPrice') },
    ...PRICE_STEPS_ORE.map((ore) => ({ value: ore, label: money(ore) })),
  ];

  function apply(chosen) {
    const isOwn = vehicles.some(({ id }) => id === fit);
    if (isOwn) chooseVehicle(fit);
    // Someone with no vehicle yet who leaves the size open gets their first one when they add it.
    search.setSize(isOwn || (fit === 'any' && !vehicle) ? 'own' : fit);
    search.setFilters(Object.fromEntries(Object.entries(chosen).filter(([, value]) => value)));
    onClose();
  }

  const footer = (
    <>
      <Button title={t('explore.filters.apply')} onPress={() => apply(filters)} />
      {Object.values(filters).some(Boolean) && (
        <Button
          compact
          variant="plain"
          title={t('explore.filters.reset')}
          onPress={() => apply({})}
        />
      )}
    </>
  );
  return (
    <Dialog title={t('explore.filters.title')} footer={footer} onClose={onClose}>
      <Field label={t('vehicles.vehicle')}>
        <ChipGroup label={t('vehicles.vehicle')} options={sizes} value={fit} onChange={setFit} />
      </Field>
      <View>
        {SWITCHES.map((name) => (
          <Toggle
            key={name}
            label={t(`explore.filters.${name}`)}
            value={filters[name]}
            onChange={set(name)}
          />
        ))}
      </View>
      <Field label={t('explore.filters.maxPriceOrePerHour')}>
        <ChipGroup
          label={t('explore.filters.maxPriceOrePerHour')}
          options={prices}
          value={filters.maxPriceOrePerHour}
          onChange={set('maxPriceOrePerHour')}
        />
      </Field>
      <MarketplaceFilter
        near={search.origin.location}
        value={filters.marketplaceId}
        onChange={set('marketplaceId')}
      />
    </Dialog>
  );
}
