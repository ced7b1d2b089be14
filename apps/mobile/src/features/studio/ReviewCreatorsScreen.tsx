import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows, usePagedItems } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { PendingCreatorCard } from './PendingCreatorCard';

export function ReviewCreatorsScreen() {
  const { t } = useTranslation();
  const query = api.usePendingCreatorsInfiniteQuery({});
  const creators = usePagedItems(query);
  const rows = useMemo(
    () => creators.map((creator) => ({ id: creator.user.id, creator })),
    [creators],
  );
  return (
    <Screen title={t('studio.reviewCreators.title')}>
      <PagedRows
        query={query}
        rows={rows}
        renderItem={({ item: { id, creator } }) => (
          <PendingCreatorCard key={id} creator={creator} />
        )}
        empty={
          <EmptyState
            icon="account-check-outline"
            iconColor="reputation"
            title={t('studio.reviewCreators.emptyTitle')}
            description={t('studio.reviewCreators.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
