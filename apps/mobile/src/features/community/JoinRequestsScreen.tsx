import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedRows } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { JoinRequestCard } from './JoinRequestCard';
import { useMemberRows } from './useMemberRows';

export function JoinRequestsScreen({ route: { params } }: ScreenProps<'JoinRequests'>) {
  const { t } = useTranslation();
  const requests = useMemberRows(params.id, 'requested');
  return (
    <Screen title={t('community.requests.title')}>
      <PagedRows
        {...requests}
        renderItem={({ item }) => (
          <JoinRequestCard key={item.id} communityId={params.id} request={item} />
        )}
        empty={
          <EmptyState
            icon="account-check-outline"
            title={t('community.requests.emptyTitle')}
            description={t('community.requests.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
