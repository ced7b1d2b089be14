import type { EarningSource } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export const COIN_ICON: IconName = 'circle-multiple-outline';

/** The icon of each way to spend Coins, and so of each source of Earnings. */
export const SOURCE_ICONS: Record<EarningSource, IconName> = {
  unlock: 'lock-open-variant-outline',
  tier: 'license',
  gift: 'gift-outline',
};
