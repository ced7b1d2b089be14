import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { EmptyState } from '../../components/EmptyState';
import { PagedRows, usePagedItems } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { DecisionSheet } from './DecisionSheet';
import { PendingCreatorCard } from './PendingCreatorCard';

export function ReviewCreatorsScreen() {
  const { t } = useTranslation();
  const query = api.usePendingCreatorsInfiniteQuery({});
  const creators = usePagedItems(query);
  const rows = useMemo(
    () => creators.map((creator) => ({ id: creator.user.id, creator })),
    [creators],
  );
  const [userToDecline, setUserToDecline] = useState<UserSummary | null>(null);
  return (
    <Screen title={t('studio.reviewCreators.title')}>
      <PagedRows
        query={query}
        rows={rows}
        renderItem={({ item: { id, creator } }) => (
          <PendingCreatorCard
            key={id}
            creator={creator}
            onDecline={() => setUserToDecline(creator.user)}
          />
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
      {userToDecline && (
        <DeclineSheet user={userToDecline} onClose={() => setUserToDecline(null)} />
      )}
    </Screen>
  );
}

function DeclineSheet({ user, onClose }: { user: UserSummary; onClose: () => void }) {
  const [decideCreator] = api.useDecideCreatorMutation();
  const declineCreator = (note: string) =>
    decideCreator({ id: user.id, creatorDecisionInput: { decision: 'decline', note } }).unwrap();
  return (
    <DecisionSheet
      decision="decline"
      subject={{ name: user.displayName }}
      noteLengthLimit={limits.DecisionNote.maxLength}
      onSubmit={declineCreator}
      onClose={onClose}
    />
  );
}
