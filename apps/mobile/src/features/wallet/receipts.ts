import { api } from '../../api/api';
import { hasErrorCode } from '../../api/errors';
import type { ErrorCode, PurchaseInput } from '../../api/generated';
import { selectAccount } from '../../store/sessionSlice';
import type { AppThunk, RootState } from '../../store/types';
import { addPendingPurchase, removePendingPurchase } from './pendingPurchasesSlice';

/** Refusals of the receipt itself. After any other failure, the same receipt can still succeed. */
const FINAL_ERROR_CODES: ErrorCode[] = ['invalid_receipt', 'receipt_used', 'validation_failed'];

export function isReceiptRefusal(error: unknown): boolean {
  return FINAL_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

/** Returns the signed-in account's unanswered receipts. */
export function selectPendingReceipts(state: RootState): PurchaseInput[] {
  return state.pendingPurchases.purchases
    .filter(({ accountId }) => accountId === selectAccount(state)?.id)
    .map(({ purchaseInput }) => purchaseInput);
}

/** Sends a pending receipt, and removes it once the server has credited or refused it. */
function submitReceipt(purchaseInput: PurchaseInput): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(
        api.endpoints.purchaseCoins.initiate({ purchaseInput }, { track: false }),
      ).unwrap();
    } catch (error) {
      if (isReceiptRefusal(error)) dispatch(removePendingPurchase(purchaseInput));
      throw error;
    }
    dispatch(removePendingPurchase(purchaseInput));
  };
}

/** Persists a receipt before sending it, so that a lost request can be repeated. */
export function creditReceipt(
  accountId: string,
  purchaseInput: PurchaseInput,
): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(addPendingPurchase({ accountId, purchaseInput }));
    return dispatch(submitReceipt(purchaseInput));
  };
}

/** Sends every pending receipt. Resolves to the errors of those that were not credited. */
export function submitPendingReceipts(): AppThunk<Promise<unknown[]>> {
  return async (dispatch, getState) => {
    const results = await Promise.allSettled(
      selectPendingReceipts(getState()).map((receipt) => dispatch(submitReceipt(receipt))),
    );
    return results
      .filter((result) => result.status === 'rejected')
      .map((result): unknown => result.reason);
  };
}
