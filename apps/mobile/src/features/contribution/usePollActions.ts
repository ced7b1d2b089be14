import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import { describeError, hasErrorCode } from '../../api/errors';
import type { Contribution, Poll } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';

export function usePollActions(contribution: Contribution, poll: Poll) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runRequest = useRequest();
  const updateOptimistically = useOptimisticUpdate();
  const [sendVote] = api.useCastVoteMutation();
  const [fetchContribution, { isFetching }] = api.useLazyGetContributionQuery();
  const { id } = contribution;

  async function refreshPoll() {
    const latest = await fetchContribution({ id }).unwrap();
    dispatch(patchCachedEntity(contribution, { poll: latest.poll, state: latest.state }));
  }

  function castVote(optionId: string) {
    updateOptimistically(contribution, { poll: { ...poll, votedOptionId: optionId } }, async () => {
      try {
        const results = await sendVote({ id, voteInput: { optionId } }).unwrap();
        dispatch(patchCachedEntity(contribution, { poll: results }));
        AccessibilityInfo.announceForAccessibility(t('contribution.poll.voteCounted'));
      } catch (error) {
        const isCacheStale =
          hasErrorCode(error, 'already_voted') || hasErrorCode(error, 'contribution_closed');
        if (!isCacheStale) throw error;
        showToast(describeError(error), 'error');
        await refreshPoll();
      }
    });
  }

  return {
    castVote,
    loadResults: () => void runRequest(refreshPoll),
    isLoadingResults: isFetching,
  };
}
