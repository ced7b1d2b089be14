import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { RequestedPayoutCard } from './RequestedPayoutCard';

export function ReviewPayoutsScreen() {
  const { t } = useTranslation();
  const query = api.useRequestedPayoutsInfiniteQuery({});
  return (
    <Screen title={t('studio.reviewPayouts.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <RequestedPayoutCard key={item.id} payout={item} />}
        empty={
          <EmptyState
            icon="bank-check"
            iconColor="reputation"
            title={t('studio.reviewPayouts.emptyTitle')}
            description={t('studio.reviewPayouts.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
