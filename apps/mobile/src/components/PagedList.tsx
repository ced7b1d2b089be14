import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { isServerError } from '../api/errors';
import { useColors } from '../theme/theme';
import { ErrorState, InlineError } from './ErrorState';
import { useTabIndex } from './InertView';
import type { QueryResult } from './QueryView';
import { RowsSkeleton } from './Skeleton';
import { useNextPage } from './useNextPage';
import { useRefreshControl } from './useRefreshControl';

/** The part of an infinite query hook's result that a list reads. */
export interface PagedQuery<Item> extends QueryResult<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage: () => unknown;
}

/** Returns the items of all loaded pages. */
export function usePagedItems<Item>({
  currentData,
}: Pick<PagedQuery<Item>, 'currentData'>): Item[] {
  return useMemo(() => currentData?.pages.flatMap((page) => page.items) ?? [], [currentData]);
}

interface PagedRowsProps<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'getItemType' | 'ItemSeparatorComponent' | 'onScroll'
> {
  query: PagedQuery<unknown>;
  rows: Row[];
  empty: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls with the list and shows in every state. */
  header?: ReactNode;
  /** Also called on pull-to-refresh, for queries that the header shows. */
  onRefresh?: () => unknown;
  listRef?: RefObject<FlashListRef<Row> | null>;
}

export type PagedListProps<Item> = Omit<PagedRowsProps<Item>, 'query' | 'rows'> & {
  query: PagedQuery<Item>;
};

/** Owns the loading, empty, error, offline, refresh and next-page states of a list. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  return <PagedRows {...props} rows={usePagedItems(props.query)} />;
}

const getRowKey = (row: { id: string }) => row.id;
// FlashList would otherwise hold the first visible row still and hide rows added above it.
const NO_POSITION_ANCHOR = { disabled: true };

/** PagedList for rows that are derived from the items, such as items with section titles. */
export function PagedRows<Row extends { id: string }>({
  query,
  rows,
  empty,
  skeleton = <RowsSkeleton />,
  header,
  onRefresh,
  listRef,
  ...listProps
}: PagedRowsProps<Row>) {
  const { t } = useTranslation();
  const colors = useColors();
  const tabIndex = useTabIndex();
  const handleEndReached = useNextPage(query);
  const ownRef = useRef<FlashListRef<Row>>(null);
  const ref = listRef ?? ownRef;
  useScrollToTop(ref);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  // An item whose rank changes between two requests can arrive on both pages.
  const uniqueRows = useMemo(() => [...new Map(rows.map((row) => [row.id, row])).values()], [rows]);

  const hasFailed =
    query.currentData !== undefined && isServerError(query.error) && !query.isFetching;
  const hasNextPageFailed = hasFailed && query.isFetchNextPageError === true;

  function renderPlaceholder() {
    if (query.currentData) return empty;
    if (query.error)
      return (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      );
    return skeleton;
  }

  return (
    <FlashList
      {...listProps}
      ref={ref}
      testID="paged-list"
      // tabIndex lets a hardware keyboard scroll rows that have no controls.
      tabIndex={tabIndex}
      data={uniqueRows}
      keyExtractor={getRowKey}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      ListHeaderComponent={
        <>
          {header}
          {hasFailed && !hasNextPageFailed && (
            <InlineError message={t('common.refreshFailed')} onRetry={query.refetch} />
          )}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textTertiary} />
          )}
          {hasNextPageFailed && (
            <InlineError message={t('common.nextPageFailed')} onRetry={query.fetchNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // The height also keeps the last row clear of the raised Create button.
  footer: { minHeight: 56, justifyContent: 'center' },
});
