import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useLatest } from '../../../hooks/useLatest';
import { useRefresh } from '../../../hooks/useRefresh';
import { spacing } from '../../../theme';
import Section from '../../ui/Section';
import SpaceCard from '../SpaceCard';
import NearMissCard from './NearMissCard';
import SearchStatus from './SearchStatus';

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 60 };

/** The spaces and then the near misses. The one that was `pickedId` on the map goes first. */
export default function ResultsList(props) {
  const { search, results, pickedId, selectedId, header, footer, onOpen, onSelect } = props;
  const { t } = useTranslation();
  const { query, spaces, misses, isStale } = results;
  const list = useRef(null);
  const refreshControl = useRefresh(query.refetch);
  const latestOnSelect = useLatest(onSelect);
  const offset = useRef(0);

  const all = [...(spaces ?? []), ...misses];
  const others = all.filter(({ id }) => id !== pickedId);
  const firstMiss = others.find(({ miss }) => miss);

  const { origin, order, filters, preset } = search;
  useEffect(() => {
    offset.current = 0;
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [pickedId, origin, order, filters, preset]);

  const handleViewableChange = useCallback(
    ({ viewableItems: [first] }) =>
      first && offset.current > 0 && latestOnSelect.current(first.item),
    [latestOnSelect],
  );

  function renderItem({ item }) {
    const card = { space: item, selected: item.id === selectedId, onPress: () => onOpen(item) };
    if (!item.miss) return <SpaceCard {...card} />;
    const miss = <NearMissCard {...card} stay={search.stay} onApply={search.applyChange} />;
    return item === firstMiss ? <Section title={t('explore.misses.title')}>{miss}</Section> : miss;
  }

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={[...all.filter(({ id }) => id === pickedId), ...others]}
      renderItem={renderItem}
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
      aria-busy={isStale}
      refreshControl={refreshControl}
      viewabilityConfig={MOSTLY_IN_VIEW}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onViewableItemsChanged={handleViewableChange}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListHeaderComponent={header}
      ListFooterComponent={
        spaces && !query.isError && !query.isFetchingNextPage ? (
          footer
        ) : (
          <SearchStatus query={query} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.field },
});
