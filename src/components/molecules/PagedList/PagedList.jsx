import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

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
 * infinite scroll and every state. `empty` holds the props of the EmptyState.
 */
export function PagedList({
  query,
  renderItem,
  empty,
  header,
  skeleton = <CardSkeleton cardCount={5} />,
}) {
  const styles = useStyles();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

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
      renderItem={renderItem}
      keyExtractor={getItemKey}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl onRefresh={() => query.refetch()} />}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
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
  renderItem: PropTypes.func.isRequired,
  empty: PropTypes.object.isRequired,
  header: PropTypes.node,
  skeleton: PropTypes.node,
};
