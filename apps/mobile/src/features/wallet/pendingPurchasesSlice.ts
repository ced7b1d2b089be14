import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PurchaseInput } from '../../api/generated';

interface PendingPurchase {
  accountId: string;
  purchaseInput: PurchaseInput;
}

const initialState: { purchases: PendingPurchase[] } = { purchases: [] };

function excludeReceipt(purchases: PendingPurchase[], { receipt }: PurchaseInput) {
  return purchases.filter(({ purchaseInput }) => purchaseInput.receipt !== receipt);
}

/**
 * Receipts that the server has not answered. The user has paid for them, so unlike other user data
 * they survive sign-out, and are sent when their account signs in again.
 */
export const pendingPurchasesSlice = createSlice({
  name: 'pendingPurchases',
  initialState,
  reducers: {
    addPendingPurchase(state, { payload }: PayloadAction<PendingPurchase>) {
      state.purchases = [...excludeReceipt(state.purchases, payload.purchaseInput), payload];
    },
    removePendingPurchase(state, { payload }: PayloadAction<PurchaseInput>) {
      state.purchases = excludeReceipt(state.purchases, payload);
    },
  },
});

export const { addPendingPurchase, removePendingPurchase } = pendingPurchasesSlice.actions;
