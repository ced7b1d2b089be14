import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/ErrorState';
import { Card, Column } from '../../components/Layout';
import { usePagedItems } from '../../components/PagedList';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { sizes } from '../../theme/tokens';
import type { OpportunityProps } from './opportunityRules';
import { ResponseCard } from './ResponseCard';

/** Every response for the poster, and the viewer's own for a responder. */
export function ResponseList(props: OpportunityProps) {
  const { t } = useTranslation();
  const query = api.useOpportunityResponsesInfiniteQuery({ id: props.contribution.id });
  const responses = usePagedItems(query);
  const { viewerResponseState, responseCount } = props.opportunity;

  return (
    <Column gap="md">
      <SectionTitle>
        {viewerResponseState
          ? t('opportunity.ownResponse')
          : t('opportunity.responseCount', { count: responseCount })}
      </SectionTitle>
      {responses.map((response) => (
        <ResponseCard key={response.id} {...props} response={response} />
      ))}
      {responses.length === 0 && query.isFetching && <ResponseSkeleton />}
      {responses.length === 0 && query.isError && (
        <InlineError message={t('opportunity.responsesFailed')} onRetry={query.refetch} />
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          size="pill"
          label={t(query.isFetchNextPageError ? 'common.retry' : 'opportunity.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}

function ResponseSkeleton() {
  return (
    <Skeleton>
      <Card padding="md">
        <SkeletonLine />
        <SkeletonBlock width="85%" />
        <SkeletonBlock height={sizes.pill} corner="full" />
      </Card>
    </Skeleton>
  );
}
