import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { type Confirmation, useConfirm } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toast';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';
import { playSuccessHaptic } from '../../services/haptics';

interface SpendOptions {
  /** Asked before the request is sent. */
  confirmation?: Confirmation;
  successMessage?: string;
}

/**
 * Returns a function that sends a request costing `price` Coins and resolves to whether they were
 * spent. It never rejects: `insufficient_coins` offers Wallet, and being offline or any other
 * refusal is shown in a toast. After `price_changed`, the mutation's cache tags load the new price.
 */
export function useSpendCoins() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const runRequest = useRequest();
  const confirmAction = useConfirm();
  const showToast = useToast();

  async function offerWallet(requiredCoins: number) {
    const isConfirmed = await confirmAction({
      title: t('errors.code.insufficient_coins'),
      description: t('wallet.insufficient.description', { count: requiredCoins }),
      confirmLabel: t('wallet.insufficient.confirm'),
      cancelLabel: t('wallet.insufficient.cancel'),
    });
    if (isConfirmed) openScreen('Wallet', { requiredCoins });
  }

  return async function spendCoins(
    price: number,
    sendRequest: () => Promise<unknown>,
    { confirmation, successMessage }: SpendOptions = {},
  ): Promise<boolean> {
    let isSpent = false;

    async function sendSpend() {
      try {
        await sendRequest();
      } catch (error) {
        if (!hasErrorCode(error, 'insufficient_coins')) throw error;
        return offerWallet(price);
      }
      isSpent = true;
      playSuccessHaptic();
      if (successMessage) showToast(successMessage);
    }

    await runRequest(sendSpend, { confirmation });
    return isSpent;
  };
}
