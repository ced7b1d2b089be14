import { useTranslation } from 'react-i18next';

import type { OpportunityResponse } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card, Row } from '../../components/Layout';
import { UserLine } from '../../components/UserLine';
import { useAccount } from '../../hooks/useAccount';
import { LinkedText } from '../richText/LinkedText';
import type { OpportunityProps } from './opportunityRules';
import { ResponseStateBadge } from './ResponseStateBadge';
import { useResponseActions } from './useResponseActions';

interface ResponseCardProps extends OpportunityProps {
  response: OpportunityResponse;
}

export function ResponseCard({ response, ...opportunityProps }: ResponseCardProps) {
  const { t } = useTranslation();
  const actions = useResponseActions(opportunityProps, response);
  const { responder, completedCollaborationCount, state } = response;
  const isOwn = useAccount().id === responder.id;
  const collaborationRecord =
    completedCollaborationCount === 0
      ? t('opportunity.firstCollaboration')
      : t('opportunity.collaborationCount', { count: completedCollaborationCount });

  return (
    <Card padding="md" gap="sm">
      <UserLine user={responder} caption={collaborationRecord} />
      <LinkedText selectable>{response.message}</LinkedText>
      {state === 'pending' && !isOwn ? (
        <ButtonRow>
          <Button
            size="pill"
            label={t('opportunity.accept.action')}
            accessibilityLabel={t('opportunity.accept.label', { name: responder.displayName })}
            isLoading={actions.isAccepting}
            isDisabled={actions.isDeclining}
            onPress={actions.acceptResponse}
          />
          <Button
            size="pill"
            variant="outline"
            label={t('opportunity.decline.action')}
            accessibilityLabel={t('opportunity.decline.label', { name: responder.displayName })}
            isLoading={actions.isDeclining}
            isDisabled={actions.isAccepting}
            onPress={actions.declineResponse}
          />
        </ButtonRow>
      ) : (
        <Row gap="sm" justify="space-between" wrap>
          <ResponseStateBadge state={state} />
          {state === 'pending' && (
            <Button
              size="pill"
              variant="outline"
              label={t('opportunity.withdraw.action')}
              isLoading={actions.isWithdrawing}
              onPress={actions.withdrawResponse}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
