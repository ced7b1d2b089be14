import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/ErrorState';
import { Column } from '../../components/Layout';
import { type PagedQuery, usePagedItems } from '../../components/PagedList';
import { SectionTitle } from '../../components/SectionTitle';
import { RowsSkeleton } from '../../components/Skeleton';
import { spacing } from '../../theme/tokens';

interface SuggestionSectionProps<Item> {
  title: string;
  nextPageLabel: string;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
}

/** A titled list that loads its next page on request. Renders nothing when `query` has no items. */
export function SuggestionSection<Item extends { id: string }>({
  title,
  nextPageLabel,
  query,
  renderItem,
}: SuggestionSectionProps<Item>) {
  const items = usePagedItems(query);
  if (query.currentData && items.length === 0) return null;

  function renderFooter() {
    if (query.error && !query.isFetching) {
      const retryRequest = query.hasNextPage ? query.fetchNextPage : query.refetch;
      return <InlineError message={describeError(query.error)} onRetry={retryRequest} />;
    }
    if (!query.currentData) return <RowsSkeleton />;
    if (!query.hasNextPage) return null;
    return (
      <Button
        variant="text"
        size="pill"
        label={nextPageLabel}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    );
  }

  return (
    <View style={styles.section}>
      <Column paddingHorizontal="lg">
        <SectionTitle>{title}</SectionTitle>
      </Column>
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {renderFooter()}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: spacing.lg } });
