import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../api/errors';
import { useToast } from '../../components/Toast';
import { useAccount } from '../../hooks/useAccount';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../store/hooks';
import {
  isReceiptRefusal,
  restoreReceipts,
  storeReceipt,
  submitPendingReceipts,
  submitReceipt,
} from './receipts';
import type { PricedCoinPack } from './useCoinPacks';

type BillingOperation = { kind: 'purchase'; productId: string } | { kind: 'restore' };

/** Buys and restores Coin packs, one operation at a time, and reports each result in a toast. */
export function useCoinPurchase() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const accountId = useAccount().id;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [operation, setOperation] = useState<BillingOperation | null>(null);

  async function buyAndCreditPack({ productId, coins }: PricedCoinPack) {
    const receipt = await billing.purchase(productId);
    if (!receipt) {
      showToast(t('wallet.packs.cancelled'));
      return;
    }
    if (!dispatch(storeReceipt(accountId, receipt))) return;
    try {
      await dispatch(submitReceipt(receipt));
    } catch (error) {
      // After any other failure the receipt is pending, which CoinPacks shows.
      if (isReceiptRefusal(error)) showToast(describeError(error), 'error');
      return;
    }
    playSuccessHaptic();
    showToast(t('wallet.packs.success', { coins }));
  }

  async function creditRestoredReceipts() {
    await dispatch(restoreReceipts(accountId));
    const errors = await dispatch(submitPendingReceipts());
    if (errors.length > 0) showToast(describeError(errors[0]), 'error');
    else showToast(t('wallet.packs.restored'));
  }

  function runOperation(nextOperation: BillingOperation, callBilling: () => Promise<void>) {
    if (operation) return;
    setOperation(nextOperation);
    callBilling()
      .catch(() => showToast(t(`wallet.packs.storeFailure.${nextOperation.kind}`), 'error'))
      .finally(() => setOperation(null));
  }

  return {
    operation,
    buyPack: (pack: PricedCoinPack) =>
      runOperation({ kind: 'purchase', productId: pack.productId }, () => buyAndCreditPack(pack)),
    restorePurchases: () => runOperation({ kind: 'restore' }, creditRestoredReceipts),
  };
}
