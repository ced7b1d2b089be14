import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isServerError } from '../api/errors';
import { ErrorState, InlineError } from './ErrorState';
import { RowsSkeleton } from './Skeleton';

/** The part of an RTK Query hook's result that the state components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Owns the loading, error, offline and unavailable states of one query. */
export function QueryView<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.currentData === undefined) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
    ) : (
      skeleton
    );
  }
  return (
    <>
      {isServerError(query.error) && (
        <InlineError message={t('common.refreshFailed')} onRetry={query.refetch} />
      )}
      {children(query.currentData)}
    </>
  );
}
