import { formatPlate } from '@naboplass/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useChosenVehicle } from '../../../hooks/useChosenVehicle';
import { spacing } from '../../../theme';
import Badge from '../../ui/Badge';
import Chip from '../../ui/Chip';
import IconButton from '../../ui/IconButton';
import Pinned from '../../ui/Pinned';
import Stack from '../../ui/Stack';
import StayModal from '../../ui/StayModal';
import { PRESET_NAMES } from '../../../utils/stays';
import FiltersModal from './FiltersModal';
import SearchBar from './SearchBar';
import { NEAR_ME } from './useSearch';

/** Where, when and for what. `children` is one more round button beside the search bar. */
export default function SearchControls({ search, onPlacePress, children }) {
  const { t } = useTranslation();
  const { vehicle } = useChosenVehicle();
  const [modal, setModal] = useState(null);
  const { origin, size } = search;
  const inUse = Object.keys(search.filters).length;
  const place = origin.label ?? (origin.location && t(`explore.places.${origin.kind}`));
  const handleClose = () => setModal(null);

  function sizeName() {
    if (size === 'own' && vehicle) return formatPlate(vehicle.plate);
    return t([`vehicles.kinds.${size}`, 'explore.filters.anySize']);
  }

  return (
    <>
      <Pinned>
        <Stack row gap="sm" style={styles.line}>
          <SearchBar
            place={place}
            onPress={onPlacePress}
            onClear={['place', 'area'].includes(origin.kind) && (() => search.setOrigin(NEAR_ME))}
          />
          <View>
            <IconButton
              icon="tune-variant"
              variant="raised"
              color="brand"
              label={t(inUse ? 'explore.filters.openCounted' : 'explore.filters.title', {
                number: inUse,
              })}
              onPress={() => setModal('filters')}
            />
            <Badge count={inUse} style={styles.badge} />
          </View>
          {children}
        </Stack>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {PRESET_NAMES.map((name) => (
            <Chip
              key={name}
              role="radio"
              title={t(`explore.when.${name}`)}
              selected={search.preset === name}
              onPress={() => search.setWhen(name)}
            />
          ))}
          <Chip
            title={t('common.chooseTimes')}
            selected={!search.preset}
            onPress={() => setModal('stay')}
          />
          <Chip icon="car-outline" title={sizeName()} onPress={() => setModal('filters')} />
        </ScrollView>
      </Pinned>
      {modal === 'stay' && (
        <StayModal stay={search.stay} onSave={search.setWhen} onClose={handleClose} />
      )}
      {modal === 'filters' && <FiltersModal search={search} onClose={handleClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.card, marginBottom: spacing.xs },
  badge: { position: 'absolute', top: -3, right: -3, pointerEvents: 'none' },
  chips: { gap: 6, paddingHorizontal: spacing.card },
});
