import { api } from '../../api/api';
import { hasErrorCode } from '../../api/errors';
import type { ErrorCode, PurchaseInput } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { addPendingPurchase, removePendingPurchase } from './pendingPurchasesSlice';

/** Refusals of the receipt itself. After any other failure, the same receipt can still succeed. */
const FINAL_ERROR_CODES: ErrorCode[] = ['invalid_receipt', 'receipt_used', 'validation_failed'];

export function isReceiptRefusal(error: unknown): boolean {
  return FINAL_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

/**
 * Persists a receipt, so that a lost request can be repeated. Returns false and stores nothing if
 * `accountId` signed out before Billing returned the receipt.
 */
export function storeReceipt(accountId: string, purchaseInput: PurchaseInput): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isCurrentAccount = getState().session.account?.id === accountId;
    if (isCurrentAccount) dispatch(addPendingPurchase(purchaseInput));
    return isCurrentAccount;
  };
}

/** Persists the receipts that the store still holds for `accountId`. */
export function restoreReceipts(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    for (const receipt of await billing.restore()) dispatch(storeReceipt(accountId, receipt));
  };
}

/** Sends a pending receipt, and removes it once the server has credited or refused it. */
export function submitReceipt(purchaseInput: PurchaseInput): AppThunk<Promise<void>> {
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

/** Sends every pending receipt. Resolves to the errors of those that were not credited. */
export function submitPendingReceipts(): AppThunk<Promise<unknown[]>> {
  return async (dispatch, getState) => {
    const results = await Promise.allSettled(
      getState().pendingPurchases.purchases.map((receipt) => dispatch(submitReceipt(receipt))),
    );
    return results
      .filter((result) => result.status === 'rejected')
      .map((result): unknown => result.reason);
  };
}
