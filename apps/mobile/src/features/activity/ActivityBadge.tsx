import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Activity } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { useFormat } from '../../i18n/useFormat';
import { COIN_ICON } from '../wallet/coinIcon';

/** The points or Coins that an item brought, or the state of its Live. */
export function ActivityBadge({ item: { kind, points, coins, liveSession } }: { item: Activity }) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormat();

  if (points !== 0) {
    const value = formatSignedNumber(points);
    return (
      <View role="img" aria-label={t('activity.points', { value })}>
        <Badge label={value} color={points > 0 ? 'reputation' : 'danger'} />
      </View>
    );
  }
  // A lapsed membership's Coins are the price that was not paid.
  if (coins !== 0 && kind !== 'tier_lapsed') {
    return (
      <View role="img" aria-label={t('common.coins', { count: coins })}>
        <Badge label={formatNumber(coins)} color="coin" icon={COIN_ICON} />
      </View>
    );
  }
  const liveState = kind === 'live_reminder' ? liveSession?.state : undefined;
  if (liveState !== 'scheduled' && liveState !== 'live') return null;
  return <Badge label={t(`activity.liveState.${liveState}`)} color="live" icon="access-point" />;
}
