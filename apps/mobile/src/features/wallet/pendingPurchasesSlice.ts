import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PurchaseInput } from '../../api/generated';
import { clearUserData } from '../../store/sessionSlice';

const initialState: { purchases: PurchaseInput[] } = { purchases: [] };

function excludeReceipt(purchases: PurchaseInput[], { receipt }: PurchaseInput) {
  return purchases.filter((purchase) => purchase.receipt !== receipt);
}

/** Receipts that the server has not answered. After a sign-out, Billing.restore recovers them. */
export const pendingPurchasesSlice = createSlice({
  name: 'pendingPurchases',
  initialState,
  reducers: {
    addPendingPurchase(state, { payload }: PayloadAction<PurchaseInput>) {
      state.purchases = [...excludeReceipt(state.purchases, payload), payload];
    },
    removePendingPurchase(state, { payload }: PayloadAction<PurchaseInput>) {
      state.purchases = excludeReceipt(state.purchases, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
  selectors: { selectHasPendingPurchase: (state) => state.purchases.length > 0 },
});

export const { addPendingPurchase, removePendingPurchase } = pendingPurchasesSlice.actions;
export const { selectHasPendingPurchase } = pendingPurchasesSlice.selectors;
