import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, Divider } from 'react-native-paper';

import { useScrollToFocusedInput } from '../../../utils/useScrollToFocusedInput';
import { CardSkeleton } from '../CardSkeleton/CardSkeleton';
import { EmptyState } from '../EmptyState/EmptyState';
import { Notice } from '../Notice/Notice';
import { QueryContent } from '../QueryContent/QueryContent';
import { RefreshControl } from '../RefreshControl/RefreshControl';
import { useStyles } from './styles';

const getItemKey = (item) => item.id;

// FlashList would otherwise keep the old first row in view and hide a new one above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function Separator() {
  return <View style={useStyles().separator} />;
}

/**
 * The rows of an infinite `query` whose pages are `{items, nextCursor}`, with pull to refresh,
 * infinite scroll and every state. `empty` holds the props of the EmptyState. `items` replaces
 * the query's rows, and `isGrouped` joins ListRow rows into one card.
 */
export function PagedList({
  query,
  items: itemsOverride,
  renderItem,
  isGrouped = false,
  onRefresh = () => query.refetch(),
  empty,
  header,
  skeleton = <CardSkeleton cardCount={5} />,
}) {
  const styles = useStyles();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useScrollToFocusedInput(() => listRef.current.getNativeScrollRef());
  const items = useMemo(
    () => itemsOverride ?? query.data?.pages.flatMap((page) => page.items) ?? [],
    [itemsOverride, query.data],
  );

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  const renderGroupedItem = (row) => (
    <View
      style={[
        styles.groupedRow,
        row.index === 0 && styles.firstGroupedRow,
        row.index === items.length - 1 && styles.lastGroupedRow,
      ]}
    >
      {row.index > 0 && <Divider bold horizontalInset />}
      {renderItem(row)}
    </View>
  );

  const getErrorNotice = (retry) => (
    <Notice
      tone="error"
      message={query.error.message}
      action={{ label: 'Try again', onPress: () => retry(), isLoading: query.isFetching }}
    />
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={isGrouped ? renderGroupedItem : renderItem}
      keyExtractor={getItemKey}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={isGrouped ? undefined : Separator}
      ListHeaderComponent={
        (header || query.isRefetchError) && (
          <View style={styles.header}>
            {header}
            {query.isRefetchError && getErrorNotice(query.refetch)}
          </View>
        )
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => <EmptyState {...empty} />}
        </QueryContent>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator aria-label="Loading more" />}
          {query.isFetchNextPageError && getErrorNotice(query.fetchNextPage)}
        </View>
      }
    />
  );
}

PagedList.propTypes = {
  query: PropTypes.object.isRequired,
  items: PropTypes.array,
  renderItem: PropTypes.func.isRequired,
  isGrouped: PropTypes.bool,
  onRefresh: PropTypes.func,
  empty: PropTypes.object.isRequired,
  header: PropTypes.node,
  skeleton: PropTypes.node,
};
