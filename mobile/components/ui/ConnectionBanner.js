import { osloDate } from '@naboplass/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { useRetry } from '../../hooks/useRecovery';
import { selectTrouble, selectUpdatedAt } from '../../store/connectionSlice';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { now } from '../../utils/serverClock';
import Icon from './Icon';
import Pinned from './Pinned';
import Text from './Text';
import Touchable from './Touchable';

export default function ConnectionBanner({ style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const retry = useRetry();
  const trouble = useSelector(selectTrouble);
  const updatedAt = useSelector((state) => trouble && selectUpdatedAt(state));
  if (!trouble) return null;

  const when = (at) => (osloDate(at) === osloDate(now()) ? format.time(at) : format.dayTime(at));
  return (
    <Pinned role="status" style={[styles.banner, style]}>
      <Icon name="cloud-off-outline" color="onBrand" />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="onBrand">
          {t(`common.trouble.${trouble}`)}
        </Text>
        {updatedAt ? (
          <Text variant="small" color="onBrand">
            {t('common.lastUpdated', { time: when(updatedAt) })}
          </Text>
        ) : null}
      </View>
      <Touchable onPress={retry} style={styles.retry}>
        <Text variant="captionStrong" color="brand">
          {t('common.retry')}
        </Text>
      </Touchable>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.field,
    paddingVertical: 10,
    paddingHorizontal: spacing.field,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    ...shadows.button,
  },
  text: { flex: 1 },
  retry: {
    minHeight: sizes.touch,
    paddingHorizontal: spacing.card,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
});
