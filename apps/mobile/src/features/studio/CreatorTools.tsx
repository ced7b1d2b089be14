import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Studio } from '../../api/generated';
import { Icon, type IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { SOURCE_ICONS } from '../wallet/coinIcon';
import { sumAmounts } from './sumAmounts';

/** The rows that open each creator tool, with its current figures. */
export function CreatorTools({ studio }: { studio: Studio }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatMoney } = useFormat();
  const { openScreen } = useNavigator();
  const { earnings, nextLiveAt, latestPayout } = studio;

  const payoutSummary = latestPayout
    ? t(`studio.tools.latestPayout.${latestPayout.state}`, {
        amount: formatMoney(latestPayout.amountMinor, latestPayout.currency),
        date: formatDate(latestPayout.decidedAt ?? latestPayout.createdAt),
      })
    : t('studio.payouts.emptyTitle');

  return (
    <View>
      <ListRow
        icon="lock-outline"
        iconColor="coin"
        title={t('studio.lockedContent.title')}
        subtitle={
          studio.lockedContributionCount === 0
            ? t('studio.toolHints.lockedContent')
            : [
                t('studio.tools.itemCount', { count: studio.lockedContributionCount }),
                t('studio.unlockCount', { count: studio.unlockCount }),
              ].join(' · ')
        }
        onPress={() => openScreen('LockedContent')}
      />
      <ListRow
        icon={SOURCE_ICONS.tier}
        iconColor="coin"
        title={t('tier.list.title')}
        subtitle={
          studio.activeTierCount + studio.tierMemberCount === 0
            ? t('studio.toolHints.tiers')
            : [
                t('studio.tools.tierCount', { count: studio.activeTierCount }),
                t('tier.memberCount', { count: studio.tierMemberCount }),
              ].join(' · ')
        }
        onPress={() => openScreen('Tiers')}
      />
      <ListRow
        icon="access-point"
        iconColor="live"
        title={t('studio.tools.lives')}
        subtitle={
          nextLiveAt
            ? t('studio.tools.nextLive', { time: formatDateTime(nextLiveAt) })
            : t('studio.tools.noLives')
        }
        onPress={() => openScreen('HostedLives')}
      />
      <ListRow
        icon="chart-bar"
        title={t('studio.earnings.title')}
        subtitle={t('studio.tools.totalEarnings', {
          amount: formatMoney(sumAmounts(earnings.bySource), earnings.currency),
        })}
        onPress={() => openScreen('Earnings')}
      />
      <ListRow
        icon="bank-outline"
        title={t('studio.payouts.title')}
        subtitle={payoutSummary}
        onPress={() => openScreen('Payouts')}
      />
    </View>
  );
}

/** The monetization controls as a member sees them before becoming a creator. */
export function DisabledCreatorTools() {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionTitle>{t('studio.toolHints.title')}</SectionTitle>
      <View>
        <DisabledTool
          icon="lock-outline"
          title={t('studio.lockedContent.title')}
          subtitle={t('studio.toolHints.lockedContent')}
        />
        <DisabledTool
          icon={SOURCE_ICONS.tier}
          title={t('tier.list.title')}
          subtitle={t('studio.toolHints.tiers')}
        />
        <DisabledTool
          icon={SOURCE_ICONS.gift}
          title={t('studio.earnings.source.gift')}
          subtitle={t('studio.toolHints.gifts')}
        />
      </View>
    </Column>
  );
}

/** A disabled button at full contrast, because its text explains what creators get. */
function DisabledTool(props: { icon: IconName; title: string; subtitle: string }) {
  return (
    <View accessible role="button" aria-disabled>
      <ListRow
        {...props}
        iconColor="textSecondary"
        trailing={<Icon name="lock-outline" size={20} />}
      />
    </View>
  );
}
