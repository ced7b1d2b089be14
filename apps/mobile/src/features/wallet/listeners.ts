import { api } from '../../api/api';
import { getBackoffDelayMs } from '../../api/backoff';
import { patchCachedEntity } from '../../api/cachedEntities';
import { selectIsOffline } from '../../store/connectivitySlice';
import { selectToken, setSession } from '../../store/sessionSlice';
import type { RootState, StartListening } from '../../store/types';
import { selectHasPendingPurchase } from './pendingPurchasesSlice';
import { restoreReceipts, submitPendingReceipts } from './receipts';

function shouldRetryReceipts(state: RootState): boolean {
  return (
    state.connectivity.isInForeground &&
    !selectIsOffline(state) &&
    selectToken(state) !== null &&
    selectHasPendingPurchase(state)
  );
}

export function registerWalletListeners(startListening: StartListening) {
  // Sign-out clears the pending receipts, so sign-in recovers them from the store.
  startListening({
    actionCreator: setSession,
    effect: ({ payload: { account } }, { dispatch }) => dispatch(restoreReceipts(account.id)),
  });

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
      const { access, isLocked, coinPrice, tier, preview, buyerFeedback } = contribution;
      const terms = { access, isLocked, coinPrice, tier, preview, buyerFeedback };
      const { body, url, media, poll, challenge, opportunity } = contribution;
      const content = { body, url, media, poll, challenge, opportunity };
      dispatch(patchCachedEntity(contribution, { ...terms, ...content }));
    },
  });
}
