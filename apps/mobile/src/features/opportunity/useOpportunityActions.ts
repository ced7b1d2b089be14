import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import type { Contribution, OpportunityState } from '../../api/generated';
import { useRequest } from '../../hooks/useRequest';
import { playSuccessHaptic } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import { COLLABORATION_POINTS } from './opportunityRules';

/** The poster's transitions to the two final states. */
export function useOpportunityActions(contribution: Contribution) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [updateOpportunity, { isLoading }] = api.useUpdateOpportunityMutation();

  async function changeState(state: OpportunityState) {
    const { opportunity } = await updateOpportunity({
      id: contribution.id,
      opportunityUpdate: { state },
    }).unwrap();
    dispatch(patchCachedEntity(contribution, { opportunity }));
  }

  function completeOpportunity() {
    void runRequest(() => changeState('completed').then(playSuccessHaptic), {
      confirmation: {
        title: t('opportunity.complete.title'),
        description: t('opportunity.complete.description', { points: COLLABORATION_POINTS }),
        confirmLabel: t('opportunity.complete.action'),
        cancelLabel: t('opportunity.complete.dismiss'),
      },
    });
  }

  function cancelOpportunity() {
    const isOpen = contribution.opportunity?.state === 'open';
    void runRequest(() => changeState('cancelled'), {
      confirmation: {
        title: t('opportunity.cancel.title'),
        description: t(`opportunity.cancel.description.${isOpen ? 'open' : 'in_progress'}`),
        confirmLabel: t('opportunity.cancel.action'),
        cancelLabel: t('opportunity.cancel.dismiss'),
        isDestructive: true,
      },
      successMessage: t('opportunity.cancel.success'),
    });
  }

  return { completeOpportunity, cancelOpportunity, isUpdating: isLoading };
}
