import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { api } from '../../api/api';
import type { Gift, LiveRoom } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createStyles } from '../../theme/theme';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { BalanceLink } from '../wallet/BalanceLink';
import { useSpendCoins } from '../wallet/useSpendCoins';
import { GIFT_ICONS } from './giftIcons';
import { useDeviceRegion } from './useDeviceRegion';

/** A gift of at least this price asks first, because one press would otherwise spend it. */
const CONFIRMATION_MIN_COINS = 20;

/** Stays mounted while closed, which keeps the ids of unanswered requests. */
export function GiftTray({ room, isOpen }: { room: LiveRoom; isOpen: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const region = useDeviceRegion();
  const isOffline = useIsOffline();
  const spendCoins = useSpendCoins();
  const [sendGift, { isLoading }] = api.useSendGiftMutation();
  // A gift keeps its request id until the server confirms it, so that a retry charges once.
  const requestIds = useRef(new Map<string, string>());

  async function giveGift(gift: Gift) {
    const id = requestIds.current.get(gift.id) ?? randomUUID();
    requestIds.current.set(gift.id, id);
    const giftInput = { id, giftId: gift.id, expectedPrice: gift.coinCost, region };
    const confirmation = {
      title: t('live.gift.confirmTitle', { gift: t(`live.gift.withArticle.${gift.name}`) }),
      description: t('live.gift.confirmDescription', { name: room.session.host.displayName }),
      confirmLabel: t('live.gift.confirm', { price: t('common.coins', { count: gift.coinCost }) }),
    };
    const isSent = await spendCoins(
      gift.coinCost,
      () => sendGift({ id: room.session.id, giftInput }).unwrap(),
      gift.coinCost >= CONFIRMATION_MIN_COINS ? { confirmation } : {},
    );
    if (isSent) requestIds.current.delete(gift.id);
  }

  if (!isOpen) return null;
  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        style={styles.tray}
        contentContainerStyle={styles.gifts}
      >
        {room.gifts.map((gift) => (
          <Touchable
            key={gift.id}
            disabled={isLoading || isOffline}
            onPress={() => void giveGift(gift)}
            style={styles.gift}
          >
            <Icon name={GIFT_ICONS[gift.name]} size={26} color="coin" />
            <Text variant="label">{t(`common.giftName.${gift.name}`)}</Text>
            <Text variant="caption" color="textTertiary">
              {t('common.coins', { count: gift.coinCost })}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <BalanceLink />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tray: { flexGrow: 0, flexShrink: 0 },
  gifts: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  gift: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
