import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Card, Column } from '../../components/Layout';
import { usePagedItems } from '../../components/PagedList';
import { PageFooter } from '../../components/PageFooter';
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
      <PageFooter
        query={query}
        skeleton={<ResponseSkeleton />}
        nextPageLabel={t('opportunity.showMore')}
        errorMessage={t('opportunity.responsesFailed')}
      />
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
