import { useEffect, useState } from 'react';

import { useIsOffline } from '../hooks/useIsOffline';

interface NextPageQuery {
  currentData?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Returns a list's `onEndReached` handler. FlashList reports the end once for the same data, so a
 * report that arrives during a refetch or while offline is held until the page can be requested.
 */
export function useNextPage(query: NextPageQuery): () => void {
  const { currentData, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const isOffline = useIsOffline();
  const [dataAtEnd, setDataAtEnd] = useState<unknown>();
  const shouldFetch =
    hasNextPage && dataAtEnd === currentData && !isFetching && !isFetchNextPageError && !isOffline;

  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return function handleEndReached() {
    if (hasNextPage) setDataAtEnd(currentData);
  };
}
