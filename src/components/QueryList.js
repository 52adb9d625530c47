import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getErrorMessage } from '../api/ApiError';
import { getItems } from '../api/pagination';
import { SPACING } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { Button } from './Button';
import { Footnote } from './Notice';
import { QueryFallback } from './QueryContent';
import { ListSkeleton } from './Skeleton';

const getItemId = (item) => String(item.id);

/** An item can appear on two pages if its sort key changes between the requests. */
function removeDuplicates(items, keyExtractor) {
  return [...new Map(items.map((item) => [keyExtractor(item), item])).values()];
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.textSecondary} aria-label={t('common.loading')} />;
  }
  return (
    <View style={styles.nextPageError}>
      <Footnote centered>{getErrorMessage(query.error)}</Footnote>
      <Button
        variant="outline"
        compact
        label={t('common.retry')}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

/**
 * A virtualized list of a query's items, with pull to refresh, infinite scroll, and the loading,
 * error, offline and empty states. Further props go to `FlatList`.
 *
 * @param {object} props
 * @param {object} props.query The result of `usePaginatedQuery`, or of a query of `{items}`.
 * @param {import('react').ReactElement} props.empty Shown when the query has no items.
 * @param {import('react').ReactElement} [props.header] Scrolls with the list, and shows in every state.
 * @param {object[]} [props.items] Replaces the query's items, to merge in local ones.
 */
export function QueryList({
  query,
  empty,
  header,
  skeleton = <ListSkeleton />,
  items = getItems(query.data),
  keyExtractor = getItemId,
  contentContainerStyle,
  ...listProps
}) {
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(query.refetch);
  const hasNextPageStatus = query.isFetchingNextPage || query.isFetchNextPageError;
  useScrollToTop(listRef);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={removeDuplicates(items, keyExtractor)}
      keyExtractor={keyExtractor}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty}
        </View>
      }
      ListFooterComponent={hasNextPageStatus ? <NextPageStatus query={query} /> : null}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.MD, padding: SPACING.LG },
  placeholder: { flexGrow: 1 },
  nextPageError: { alignItems: 'center', gap: SPACING.SM },
});
