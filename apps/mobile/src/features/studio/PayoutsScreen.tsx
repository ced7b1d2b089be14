import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { EarningsCard } from './EarningsCard';
import { PayoutRow } from './PayoutRow';
import { StudioListHeader } from './StudioListHeader';

export function PayoutsScreen() {
  const { t } = useTranslation();
  const studioQuery = api.useGetStudioQuery();
  const payoutsQuery = api.usePayoutsInfiniteQuery({});
  return (
    <Screen title={t('studio.payouts.title')}>
      <PagedList
        query={payoutsQuery}
        renderItem={({ item }) => <PayoutRow payout={item} />}
        onRefresh={studioQuery.refetch}
        header={
          <StudioListHeader query={studioQuery} skeletonHeight={194}>
            {(studio) => (
              <EarningsCard studio={studio}>
                <Text color="textSecondary">{t('studio.payouts.explanation')}</Text>
              </EarningsCard>
            )}
          </StudioListHeader>
        }
        empty={
          <EmptyState
            icon="bank-outline"
            title={t('studio.payouts.emptyTitle')}
            description={t('studio.payouts.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
