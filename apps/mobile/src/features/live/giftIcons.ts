import type { GiftName } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export const GIFT_ICONS: Record<GiftName, IconName> = {
  thanks: 'heart',
  coffee: 'coffee',
  bouquet: 'flower',
  trophy: 'trophy',
};
