import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Studio } from '../../api/generated';
import { InlineError } from '../../components/ErrorState';
import { Column } from '../../components/Layout';
import type { QueryResult } from '../../components/QueryView';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

interface StudioListHeaderProps {
  query: QueryResult<Studio>;
  skeletonHeight: number;
  children: (studio: Studio) => ReactNode;
}

/** A summary above a history list. Its failure takes one line, so the list stays usable. */
export function StudioListHeader({ query, skeletonHeight, children }: StudioListHeaderProps) {
  const { t } = useTranslation();

  function renderSummary() {
    if (query.currentData) return children(query.currentData);
    if (query.error)
      return <InlineError message={t('studio.summaryFailed')} onRetry={query.refetch} />;
    return (
      <Skeleton>
        <SkeletonBlock height={skeletonHeight} corner="card" />
      </Skeleton>
    );
  }

  return (
    <Column gap="xl" paddingHorizontal="lg" paddingVertical="sm">
      {renderSummary()}
      <SectionTitle>{t('wallet.history.title')}</SectionTitle>
    </Column>
  );
}
