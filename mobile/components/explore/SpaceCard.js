import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing } from '../../theme';
import Card from '../ui/Card';
import SpacePhoto from '../ui/SpacePhoto';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import SpaceTraits from './SpaceTraits';
import { useHourlyPrice } from './useHourlyPrice';

const truncatedAt = (numberOfLines) => ({ numberOfLines, dataSet: { mayTruncate: '' } });

/** A space in a list. A search result also shows its distance, and its total for the stay. */
export default function SpaceCard({ space, selected, children, ...card }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hourly = useHourlyPrice()(space.priceOrePerHour);
  const distance = space.distanceM === undefined ? null : format.distance(space.distanceM);

  return (
    <Card {...card} style={[styles.card, selected && styles.selected]}>
      <SpacePhoto thumb path={space.photos?.[0]} style={styles.photo} />
      <Stack grow spread gap={2}>
        <Stack gap={1}>
          <Text variant="bodyStrong" {...truncatedAt(2)}>
            {space.title}
          </Text>
          <Text variant="caption" {...truncatedAt(1)}>
            {distance && <Text variant="captionStrong">{`${distance} · `}</Text>}
            {space.address}
          </Text>
          {children ?? <SpaceTraits space={space} />}
        </Stack>
        <Text variant="small">
          <Text variant="figure" color={space.priceOrePerHour ? 'brand' : 'success'}>
            {space.totalOre ? format.money(space.totalOre) : hourly}
          </Text>
          {space.totalOre > 0 && ` ${t('explore.results.total', { hourly })}`}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    padding: 6,
    paddingRight: spacing.sm,
    borderWidth: 2,
    borderColor: colors.page,
  },
  selected: { borderColor: colors.brand },
  photo: { width: 84, minHeight: 84, borderRadius: radii.small + 2 },
});
