import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { InlineError } from '../../components/ErrorState';
import { Card } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useNavigator } from '../../navigation/useNavigator';
import { COLLABORATION_POINTS, type OpportunityProps } from './opportunityRules';
import { useOpportunityActions } from './useOpportunityActions';

interface CollaborationCardProps extends OpportunityProps {
  isPoster: boolean;
}

/** A collaboration in progress or completed, for its two participants. */
export function CollaborationCard({ contribution, opportunity, isPoster }: CollaborationCardProps) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useGetCollaborationQuery({ id: contribution.id });
  const { completeOpportunity, isUpdating } = useOpportunityActions(contribution);
  const { collaborator, threadId } = query.currentData ?? {};
  const partner = isPoster ? collaborator : contribution.author;
  const isCompleted = opportunity.state === 'completed';
  const state = isCompleted ? 'completed' : 'in_progress';

  return (
    <Card paddingHorizontal="md" paddingVertical="sm" gap="xs">
      <ListRow
        icon={isCompleted ? 'leaf' : 'handshake-outline'}
        iconColor={isCompleted ? 'reputation' : 'accent'}
        title={
          partner
            ? t(`opportunity.collaboration.${state}.title`, { name: partner.displayName })
            : t('opportunity.collaboration.title')
        }
        subtitle={t(`opportunity.collaboration.${state}.description`, {
          points: COLLABORATION_POINTS,
        })}
      />
      {query.isError && !query.currentData && (
        <InlineError message={t('opportunity.collaboration.loadFailed')} onRetry={query.refetch} />
      )}
      <ButtonRow>
        <Button
          size="pill"
          variant={isPoster || isCompleted ? 'outline' : 'primary'}
          label={t('opportunity.collaboration.openThread')}
          isDisabled={threadId === undefined}
          onPress={() => threadId && openScreen('Thread', { id: threadId })}
        />
        {isPoster && !isCompleted && (
          <Button
            size="pill"
            label={t('opportunity.complete.action')}
            isLoading={isUpdating}
            onPress={completeOpportunity}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
