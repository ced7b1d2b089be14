import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { CreatorTools, DisabledCreatorTools } from './CreatorTools';
import { EarningsCard } from './EarningsCard';
import { EarningsChart } from './EarningsChart';
import { hasCreatorTools } from './eligibility';
import { EligibilityCard } from './EligibilityCard';

export function StudioScreen() {
  const { t } = useTranslation();
  const query = api.useGetStudioQuery();
  return (
    <Screen title={t('studio.title')}>
      <QueryView query={query} skeleton={<StudioSkeleton />}>
        {(studio) => (
          <ScrollContent onRefresh={query.refetch}>
            <EligibilityCard eligibility={studio.eligibility} />
            {hasCreatorTools(studio) ? (
              <Column gap="sm">
                <EarningsCard studio={studio}>
                  <EarningsChart earnings={studio.earnings} />
                </EarningsCard>
                <CreatorTools studio={studio} />
              </Column>
            ) : (
              <DisabledCreatorTools />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function StudioSkeleton() {
  return (
    <Skeleton>
      <Column gap="lg" paddingHorizontal="lg" paddingVertical="sm">
        <SkeletonBlock height={300} corner="card" />
        <SkeletonLine />
        <SkeletonLine />
        <SkeletonLine />
      </Column>
    </Skeleton>
  );
}
