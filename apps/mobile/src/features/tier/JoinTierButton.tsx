import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Tier, TierSubscription } from '../../api/generated';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useFormat } from '../../i18n/useFormat';
import { COIN_ICON } from '../wallet/coinIcon';
import { useSpendCoins } from '../wallet/useSpendCoins';

interface JoinTierButtonProps {
  tier: Tier;
  /** The monthly price, or the difference for an upgrade. */
  price: number;
  /** The viewer's membership of a cheaper tier, which makes this an upgrade. */
  subscription?: TierSubscription;
  onJoined: () => void;
}

export function JoinTierButton({ tier, price, subscription, onJoined }: JoinTierButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOffline = useIsOffline();
  const spendCoins = useSpendCoins();
  const [sendJoin, { isLoading, isSuccess }] = api.useJoinTierMutation();
  // A retry after a lost response repeats the id, so the server charges once.
  const [joinId] = useState(randomUUID);
  const action = subscription ? 'upgrade' : 'join';
  const label = t(`tier.${action}.action`, { count: price });

  async function joinTier() {
    const tierJoinInput = { id: joinId, expectedPrice: price };
    const terms = {
      tier: tier.name,
      price: t('common.coins', { count: price }),
      monthlyPrice: t('common.coins', { count: tier.monthlyCoins }),
      date: subscription && formatDate(subscription.renewsAt),
    };
    const isJoined = await spendCoins(
      price,
      () => sendJoin({ id: tier.id, tierJoinInput }).unwrap(),
      {
        confirmation: {
          title: t(`tier.${action}.confirmTitle`, terms),
          description: t(`tier.${action}.confirmDescription`, terms),
          confirmLabel: label,
        },
        successMessage: t('tier.join.success', terms),
      },
    );
    if (isJoined) onJoined();
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${tier.name}`}
      icon={COIN_ICON}
      variant="coin"
      // After a success, the spinner stays until the refetched membership replaces the button.
      isLoading={isLoading || isSuccess}
      isDisabled={isOffline}
      onPress={() => void joinTier()}
    />
  );
}
