import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { patchCachedEntity, removeCachedEntity } from '../../api/cachedEntities';
import type { Opportunity, OpportunityResponse } from '../../api/generated';
import { useRequest } from '../../hooks/useRequest';
import { playSuccessHaptic } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import type { OpportunityProps } from './opportunityRules';

/** The actions on a pending response: the poster decides it, and its responder withdraws it. */
export function useResponseActions(
  { contribution, opportunity }: OpportunityProps,
  response: OpportunityResponse,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [sendAcceptance, acceptance] = api.useDecideOpportunityResponseMutation();
  const [sendDecline, decline] = api.useDecideOpportunityResponseMutation();
  const [sendWithdrawal, withdrawal] = api.useWithdrawOpportunityResponseMutation();
  const { id, responder } = response;

  function patchOpportunity(changes: Partial<Opportunity>) {
    dispatch(patchCachedEntity(contribution, { opportunity: { ...opportunity, ...changes } }));
  }

  function confirmRequest(action: 'accept' | 'decline' | 'withdraw', request: () => Promise<void>) {
    void runRequest(request, {
      confirmation: {
        title: t(`opportunity.${action}.title`, { name: responder.displayName }),
        description: t(`opportunity.${action}.description`),
        confirmLabel: t(`opportunity.${action}.action`),
        isDestructive: action !== 'accept',
      },
    });
  }

  return {
    isAccepting: acceptance.isLoading,
    isDeclining: decline.isLoading,
    isWithdrawing: withdrawal.isLoading,
    acceptResponse: () =>
      confirmRequest('accept', async () => {
        await sendAcceptance({ id, opportunityResponseUpdate: { state: 'accepted' } }).unwrap();
        dispatch(patchCachedEntity(response, { state: 'accepted' }));
        patchOpportunity({ state: 'in_progress' });
        playSuccessHaptic();
      }),
    declineResponse: () =>
      confirmRequest('decline', async () => {
        await sendDecline({ id, opportunityResponseUpdate: { state: 'declined' } }).unwrap();
        dispatch(patchCachedEntity(response, { state: 'declined' }));
      }),
    withdrawResponse: () =>
      confirmRequest('withdraw', async () => {
        await sendWithdrawal({ id }).unwrap();
        dispatch(removeCachedEntity(id));
        patchOpportunity({
          viewerResponseState: undefined,
          responseCount: opportunity.responseCount - 1,
        });
      }),
  };
}
