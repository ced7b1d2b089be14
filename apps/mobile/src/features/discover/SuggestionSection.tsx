import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/Layout';
import { type PagedQuery, usePagedItems } from '../../components/PagedList';
import { PageFooter } from '../../components/PageFooter';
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

  return (
    <View style={styles.section}>
      <Column paddingHorizontal="lg">
        <SectionTitle>{title}</SectionTitle>
      </Column>
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      <PageFooter query={query} skeleton={<RowsSkeleton />} nextPageLabel={nextPageLabel} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: spacing.lg } });
