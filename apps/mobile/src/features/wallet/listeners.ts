import { api } from '../../api/api';
import { getBackoffDelayMs } from '../../api/backoff';
import { patchCachedEntity } from '../../api/cachedEntities';
import { selectIsOffline } from '../../store/connectivitySlice';
import type { RootState, StartListening } from '../../store/types';
import { selectPendingReceipts, submitPendingReceipts } from './receipts';

function shouldRetryReceipts(state: RootState): boolean {
  return (
    state.connectivity.isInForeground &&
    !selectIsOffline(state) &&
    selectPendingReceipts(state).length > 0
  );
}

export function registerWalletListeners(startListening: StartListening) {
  // The server credits a receipt once, so a retry may overlap the first request.
  startListening({
    predicate: (_action, state, previousState) =>
      shouldRetryReceipts(state) !== shouldRetryReceipts(previousState),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      for (let retryCount = 0; shouldRetryReceipts(listener.getState()); retryCount++) {
        await listener.delay(getBackoffDelayMs(retryCount));
        await listener.dispatch(submitPendingReceipts());
      }
    },
  });

  // An unlock or a join refetches the detail. This copies the fields that payment affects to its rows.
  startListening({
    matcher: api.endpoints.getContribution.matchFulfilled,
    effect: ({ payload: contribution }, { dispatch }) => {
      if (contribution.access === 'free') return;
      const { isLocked, coinPrice, buyerFeedback } = contribution;
      const { body, url, media, poll, challenge, opportunity } = contribution;
      const content = { body, url, media, poll, challenge, opportunity };
      dispatch(patchCachedEntity(contribution, { isLocked, coinPrice, buyerFeedback, ...content }));
    },
  });
}
