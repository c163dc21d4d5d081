import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import OsloTimeNote from '../../ui/OsloTimeNote';
import Pinned from '../../ui/Pinned';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

function countOf({ spaces, hasMore, isStale, query }, t) {
  if (query.isError && !spaces) return t('common.loadFailed');
  if (!spaces || isStale) return t('explore.results.searching');
  return hasMore
    ? t('explore.results.many', { number: spaces.length })
    : t('explore.results.count', { count: spaces.length });
}

export default function ResultsHeading({ search, results, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const order = t(`explore.results.order.${search.order}`);
  return (
    <Pinned style={styles.heading}>
      <Stack grow gap={0}>
        <Text heading aria-live="polite" variant="subheader" maxFontSizeMultiplier={1.2}>
          {countOf(results, t)}
        </Text>
        <Text variant="caption">{format.stay(search.stay)}</Text>
        <OsloTimeNote at={search.stay.start} />
      </Stack>
      {results.spaces?.length > 1 && (
        <Touchable
          style={styles.order}
          label={t('explore.results.orderLabel', { order })}
          onPress={() => search.setOrder(search.order === 'distance' ? 'total' : 'distance')}
        >
          <Icon name="swap-vertical" size={18} />
          <Text variant="captionStrong" color="brand" maxFontSizeMultiplier={1.2}>
            {order}
          </Text>
        </Touchable>
      )}
      {children}
    </Pinned>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  order: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
