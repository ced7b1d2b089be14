import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { PagedRows } from '../../components/PagedList';
import { ContributionListSkeleton } from '../contribution/ContributionList';
import { MatchingTags } from './MatchingTags';
import { NoResults } from './NoResults';
import { SearchResultRow } from './SearchResultRow';
import { getSearchRowType, type SearchRow } from './searchRows';
import { type SearchFilter, useSearchRows } from './useSearchRows';

interface SearchResultListProps {
  term: string;
  filter: SearchFilter;
  onChangeFilter: (filter: SearchFilter) => void;
}

export function SearchResultList({ term, filter, onChangeFilter }: SearchResultListProps) {
  const { query, rows } = useSearchRows(term, filter);
  const listRef = useRef<FlashListRef<SearchRow>>(null);
  const hasContributionRows = filter.kind === 'contributions' || filter.kind === 'opportunities';

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [term]);

  return (
    <PagedRows
      listRef={listRef}
      query={query}
      rows={rows}
      getItemType={getSearchRowType}
      renderItem={({ item }) => (
        <SearchResultRow row={item} onSelectKind={(kind) => onChangeFilter({ kind })} />
      )}
      header={filter.kind === undefined && <MatchingTags term={term} />}
      skeleton={hasContributionRows ? <ContributionListSkeleton /> : undefined}
      empty={
        <NoResults
          term={term}
          isFiltered={filter.kind !== undefined}
          onClearFilter={() => onChangeFilter({})}
        />
      }
    />
  );
}
