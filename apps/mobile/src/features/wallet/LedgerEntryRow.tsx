import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { CoinLedgerEntry, LedgerReason } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import type { RootRoutes, RouteArguments } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { SOURCE_ICONS } from './coinIcon';

const REASON_ICONS: Record<LedgerReason, IconName> = {
  ...SOURCE_ICONS,
  purchase: 'plus',
  refund: 'undo-variant',
};

function describeEntry(t: TFunction, entry: CoinLedgerEntry): string {
  const { reason, delta, contribution, tierName, giftName, creator } = entry;
  if (reason === 'purchase') return t('common.coins', { count: delta });
  if (giftName) {
    const gift = t(`common.giftName.${giftName}`);
    return creator ? t('wallet.history.giftFor', { gift, name: creator.displayName }) : gift;
  }
  return contribution?.excerpt ?? tierName ?? t('wallet.history.unavailable');
}

function getEntryRoute({
  contribution,
  creator,
}: CoinLedgerEntry): RouteArguments<RootRoutes> | undefined {
  if (contribution) return ['Contribution', { id: contribution.id }];
  return creator && ['UserProfile', { id: creator.id }];
}

/** One Coin transaction. It opens the contribution or the creator that was paid. */
export function LedgerEntryRow({ entry }: { entry: CoinLedgerEntry }) {
  const { t } = useTranslation();
  const { formatDay, formatSignedNumber } = useFormat();
  const { openScreen } = useNavigator();
  const route = getEntryRoute(entry);
  return (
    <Column accessible={!route} paddingHorizontal="lg">
      <ListRow
        icon={REASON_ICONS[entry.reason]}
        iconColor="coin"
        title={describeEntry(t, entry)}
        subtitle={`${t(`wallet.history.reason.${entry.reason}`)} · ${formatDay(entry.createdAt)}`}
        onPress={route && (() => openScreen(...route))}
        trailing={
          <Text variant="heading" color={entry.delta > 0 ? 'coin' : 'textPrimary'}>
            {formatSignedNumber(entry.delta)}
          </Text>
        }
      />
    </Column>
  );
}
