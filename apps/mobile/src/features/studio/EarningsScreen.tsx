import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useNavigator } from '../../navigation/useNavigator';
import { EarningRow } from './EarningRow';
import { EarningsBreakdown } from './EarningsBreakdown';
import { StudioListHeader } from './StudioListHeader';

export function EarningsScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const studioQuery = api.useGetStudioQuery();
  const earningsQuery = api.useEarningsInfiniteQuery({});
  return (
    <Screen title={t('studio.earnings.title')}>
      <PagedList
        query={earningsQuery}
        renderItem={({ item }) => <EarningRow earning={item} />}
        onRefresh={studioQuery.refetch}
        header={
          <StudioListHeader query={studioQuery} skeletonHeight={288}>
            {({ earnings }) => <EarningsBreakdown earnings={earnings} />}
          </StudioListHeader>
        }
        empty={
          <EmptyState
            icon="chart-bar"
            title={t('studio.earnings.emptyTitle')}
            description={t('studio.earnings.emptyDescription')}
            action={{ label: t('studio.createContribution'), onPress: () => openScreen('Create') }}
          />
        }
      />
    </Screen>
  );
}
