import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Studio } from '../../api/generated';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useFormat } from '../../i18n/useFormat';

/** Requests a payout of all available Earnings. `disabledReason` is set while the server would refuse. */
export function usePayoutRequest({ earnings, latestPayout }: Studio) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { email } = useAccount();
  const runRequest = useRequest();
  const [sendPayoutRequest, { isLoading }] = api.useRequestPayoutMutation();
  const payoutId = useRef<string>(undefined);
  const { availableMinor, minimumPayoutMinor, currency } = earnings;

  function getDisabledReason() {
    if (latestPayout?.state === 'requested') {
      const amount = formatMoney(latestPayout.amountMinor, latestPayout.currency);
      return t('studio.payouts.inProgress', { amount });
    }
    if (availableMinor >= minimumPayoutMinor) return undefined;
    return t('studio.payouts.belowMinimum', { amount: formatMoney(minimumPayoutMinor, currency) });
  }

  function requestPayout() {
    // A retry repeats the id until the server is known to have stored it.
    if (payoutId.current === undefined || payoutId.current === latestPayout?.id)
      payoutId.current = randomUUID();
    const payoutInput = { id: payoutId.current };
    void runRequest(() => sendPayoutRequest({ payoutInput }).unwrap(), {
      confirmation: {
        title: t('studio.payouts.confirmTitle', { amount: formatMoney(availableMinor, currency) }),
        description: t('studio.payouts.confirmDescription', { email }),
        confirmLabel: t('studio.payouts.confirm'),
      },
      successMessage: t('studio.payouts.success'),
    });
  }

  return { requestPayout, isRequesting: isLoading, disabledReason: getDisabledReason() };
}
