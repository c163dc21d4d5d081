import { osloDate } from '@naboplass/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import SpaceCard from '../SpaceCard';

function reasonOf(miss, stay, t, format) {
  const isSameDay = miss.at && osloDate(miss.at) === osloDate(stay.start);
  return t(`explore.misses.${miss.reason}`, {
    time: miss.at && (isSameDay ? format.time(miss.at) : format.dayTime(miss.at)),
    distance: miss.extraM && format.distance(Math.max(miss.extraM, 10)),
    filters: miss.filters?.map((name) => t(`explore.filters.${name}`).toLowerCase()).join(', '),
    cm: miss.shortCm,
  });
}

function remedyOf(change, t, format) {
  if (change.start) return t('explore.misses.useTimes', { stay: format.stay(change) });
  return t(change.radiusKm ? 'explore.misses.widen' : 'explore.misses.dropFilter');
}

/** A space that misses in one way. The card opens it, and the line under it changes the search. */
export default function NearMissCard({ space, stay, onApply, ...card }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { change } = space.miss;
  return (
    <View style={styles.frame}>
      <SpaceCard space={space} {...card}>
        <Text variant="captionStrong" color="waiting">
          {reasonOf(space.miss, stay, t, format)}
        </Text>
      </SpaceCard>
      {change && (
        <Touchable style={styles.remedy} onPress={() => onApply(change)}>
          <Icon name="magnify" size={18} />
          <Text variant="captionStrong" color="brand" style={styles.text}>
            {remedyOf(change, t, format)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, backgroundColor: colors.brandTint, ...shadows.card },
  remedy: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.field,
  },
  text: { flex: 1 },
});
