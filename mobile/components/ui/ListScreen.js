import { FlatList } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle';
import { useRefresh } from '../../hooks/useRefresh';
import { itemsOf } from '../../store/api';
import { spacing } from '../../theme';
import QueryStatus from './QueryStatus';
import ScreenFrame from './ScreenFrame';
import Stack from './Stack';
import Text from './Text';

/**
 * A page that is one paged list, with its loading, empty and error states and pull to refresh.
 * `query` is an infinite query's result, and `top` stands above the items.
 */
export default function ListScreen(props) {
  const {
    query,
    renderItem,
    keyOf = (item) => item.id,
    heading,
    top,
    empty,
    onRefresh,
    ...frame
  } = props;
  const contentStyle = usePageStyle(frame.footer);
  const refreshControl = useRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = itemsOf(query.currentData);
  const handleEndReached = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();

  const header = (heading || top) && (
    <Stack>
      {heading && (
        <Text variant="title" heading>
          {heading}
        </Text>
      )}
      {top}
    </Stack>
  );

  return (
    <ScreenFrame {...frame}>
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        contentContainerStyle={[contentStyle, { gap: spacing.field }]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={handleEndReached}
        ListHeaderComponent={header || null}
        ListEmptyComponent={items ? empty : <QueryStatus query={query} />}
        ListFooterComponent={query.isFetchingNextPage ? <QueryStatus query={query} /> : null}
      />
    </ScreenFrame>
  );
}
