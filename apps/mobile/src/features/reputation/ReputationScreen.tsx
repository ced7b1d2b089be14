import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { PagedRows, usePagedItems } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { type EventGroup, groupEvents } from './eventGroups';
import { ReputationEventRow } from './ReputationEventRow';
import { REPUTATION_KINDS } from './reputationKinds';
import { ReputationOverview } from './ReputationOverview';

const renderGroup = ({ item }: { item: EventGroup }) => <ReputationEventRow group={item} />;

export function ReputationScreen({ route }: ScreenProps<'Reputation'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const profileQuery = api.useGetProfileQuery({ id: userId });
  const eventsQuery = api.useReputationEventsInfiniteQuery({ id: userId });
  const events = usePagedItems(eventsQuery);
  const groups = useMemo(() => groupEvents(events), [events]);
  return (
    <Screen title={t('reputation.title')}>
      <QueryView query={profileQuery} skeleton={<ReputationSkeleton />}>
        {(profile) => (
          <PagedRows
            rows={groups}
            query={eventsQuery}
            renderItem={renderGroup}
            onRefresh={profileQuery.refetch}
            header={<ReputationOverview profile={profile} />}
            empty={<EmptyHistory userId={userId} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function EmptyHistory({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { openTab } = useNavigator();
  const isOwn = useAccount().id === userId;
  const action = {
    label: t('reputation.empty.action'),
    onPress: () => openTab('Discover', { segment: 'forYou' }),
  };
  return (
    <EmptyState
      icon="sprout-outline"
      iconColor="reputation"
      title={t('reputation.empty.title')}
      description={t('reputation.empty.description')}
      action={isOwn ? action : undefined}
    />
  );
}

function ReputationSkeleton() {
  return (
    <Skeleton>
      <Column gap="lg" paddingHorizontal="lg" paddingVertical="xs">
        <SkeletonBlock height={188} corner="card" />
        <SkeletonBlock width="45%" />
        {REPUTATION_KINDS.map((kind) => (
          <SkeletonLine key={kind} />
        ))}
      </Column>
    </Skeleton>
  );
}
