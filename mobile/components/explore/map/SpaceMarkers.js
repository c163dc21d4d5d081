import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import MapMarker from '../../../platform/MapMarker';
import Text from '../../ui/Text';
import { useHourlyPrice } from '../useHourlyPrice';
import Dot from './Dot';
import PricePin from './PricePin';
import { useClusters } from './useClusters';

function lookOf({ miss, priceOrePerHour }) {
  if (miss) return 'miss';
  return priceOrePerHour ? 'paid' : 'free';
}

/** A price pin for each space, or a count where they crowd. The selected one always has its own. */
export default function SpaceMarkers({ results, view, selectedId, onPick, onClusterPress }) {
  const { t } = useTranslation();
  const priceOf = useHourlyPrice();
  const { spaces, misses } = results;
  const all = useMemo(() => [...(spaces ?? []), ...misses], [spaces, misses]);
  const groups = useClusters(all, view);
  const selected = all.find(({ id }) => id === selectedId);

  function pin(space) {
    const price = priceOf(space.priceOrePerHour);
    const isSelected = space === selected;
    return (
      <MapMarker
        key={`${space.id} ${price} ${lookOf(space)} ${isSelected}`}
        location={space.location}
        label={t('explore.map.pin', { title: space.title, price })}
        layer={isSelected ? 3 : 1}
        onPress={() => onPick(space)}
      >
        <PricePin text={price} look={lookOf(space)} selected={isSelected} />
      </MapMarker>
    );
  }

  function cluster({ location, spaces: members }) {
    return (
      <MapMarker
        key={`${members[0].id} ${members.length}`}
        centred
        location={location}
        label={t('explore.map.cluster', { number: members.length })}
        layer={2}
        onPress={() => onClusterPress(members)}
      >
        <Dot color="wordmark" size={34}>
          <Text variant="captionStrong" color="onBrand" maxFontSizeMultiplier={1.2}>
            {members.length}
          </Text>
        </Dot>
      </MapMarker>
    );
  }

  return [
    ...groups
      .filter((group) => group.spaces.length > 1 || group.spaces[0] !== selected)
      .map((group) => (group.spaces.length > 1 ? cluster(group) : pin(group.spaces[0]))),
    selected && pin(selected),
  ];
}
