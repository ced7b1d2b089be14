import { useMemo } from 'react';

import { api } from '../../api/api';
import type { ListSearchResultsApiArg } from '../../api/generated';
import { usePagedItems } from '../../components/PagedList';
import { buildSearchRows } from './searchRows';

/** Without `kind`, a search returns the first results of every kind. */
export type SearchFilter = Pick<ListSearchResultsApiArg, 'kind' | 'type'>;

/** Keeps the previous term's results while `term` loads, so typing does not flash the skeleton. */
export function useSearchRows(term: string, filter: SearchFilter) {
  const termQuery = api.useSearchResultsInfiniteQuery({ query: term, ...filter });
  const { data: latestData, currentData, isFetching } = termQuery;
  const hasLatestResults = latestData?.pages.some((page) => page.items.length > 0);
  const query = {
    ...termQuery,
    currentData: isFetching && hasLatestResults ? latestData : currentData,
  };
  const results = usePagedItems(query);
  const hasSections = filter.kind === undefined;
  const rows = useMemo(() => buildSearchRows(results, hasSections), [results, hasSections]);
  return { query, rows };
}
