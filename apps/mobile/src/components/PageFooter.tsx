import type { ReactNode } from 'react';

import { describeError } from '../api/errors';
import { Button } from './Button';
import { InlineError } from './ErrorState';
import type { PagedQuery } from './PagedList';

interface PageFooterProps {
  query: PagedQuery<unknown>;
  skeleton: ReactNode;
  nextPageLabel: string;
  /** Defaults to the description of the query's error. */
  errorMessage?: string;
}

/** The loading, error and next-page states of a list inside another scroll view. */
export function PageFooter({ query, skeleton, nextPageLabel, errorMessage }: PageFooterProps) {
  if (query.error && !query.isFetching && (!query.currentData || query.isFetchNextPageError)) {
    return (
      <InlineError
        message={errorMessage ?? describeError(query.error)}
        onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
      />
    );
  }
  if (!query.currentData) return skeleton;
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
