import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { radii, spacing } from '../../theme';
import Card from '../ui/Card';
import FigureStrip from '../ui/FigureStrip';
import Stack from '../ui/Stack';
import StatusPill from '../ui/StatusPill';
import Text from '../ui/Text';
import Gallery from './detail/Gallery';
import LocationCard from './detail/LocationCard';
import RulesCard from './detail/RulesCard';

/** A listing as drivers see it. `children` stand between its heading and its rules. */
export default function SpaceOverview({ space, onMarketplacePress, children }) {
  const { t } = useTranslation();
  const { price } = useFormat();
  const limit = (cm) => (cm ? t('explore.space.cm', { cm }) : t('explore.space.noLimit'));
  const figures = [
    { value: price(space.priceOrePerHour), label: t('explore.space.hourlyPrice') },
    { value: limit(space.maxLengthCm), label: t('explore.space.maxLength') },
    { value: limit(space.maxHeightCm), label: t('explore.space.maxHeight') },
  ];

  return (
    <Stack gap="card">
      <Card style={styles.card}>
        <View style={styles.gallery}>
          <Gallery photos={space.photos ?? []} />
        </View>
        <Stack style={styles.heading}>
          <Stack gap={2}>
            <Text variant="title" heading>
              {space.title}
            </Text>
            <Text color="secondary">{space.address}</Text>
          </Stack>
          <Stack row wrap gap="sm">
            {space.instantBook ? (
              <StatusPill tone="brand" icon="flash" text={t('explore.traits.instant')} />
            ) : (
              <StatusPill tone="waiting" icon="timer-sand" text={t('explore.traits.approval')} />
            )}
            <StatusPill
              tone={space.hasCharger ? 'success' : 'neutral'}
              icon="ev-station"
              text={t(space.hasCharger ? 'explore.traits.charger' : 'explore.traits.noCharger')}
            />
          </Stack>
          <FigureStrip figures={figures} />
        </Stack>
      </Card>
      {children}
      <RulesCard space={space} />
      {space.location && <LocationCard space={space} onMarketplacePress={onMarketplacePress} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  gallery: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  heading: { padding: spacing.card },
});
