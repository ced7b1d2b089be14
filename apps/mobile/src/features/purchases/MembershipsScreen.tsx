import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { TierSubscription } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Card, Column, Divider } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { UserLine } from '../../components/UserLine';
import { useNavigator } from '../../navigation/useNavigator';
import { RenewalControls } from '../tier/RenewalControls';
import { TierCardsSkeleton, TierHeading } from '../tier/TierCard';
import { SOURCE_ICONS } from '../wallet/coinIcon';

export function MembershipsScreen() {
  const { t } = useTranslation();
  const { openTab } = useNavigator();
  const query = api.useTierSubscriptionsInfiniteQuery({});
  return (
    <Screen title={t('wallet.memberships.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <MembershipCard subscription={item} />}
        skeleton={<TierCardsSkeleton />}
        empty={
          <EmptyState
            icon={SOURCE_ICONS.tier}
            iconColor="coin"
            title={t('wallet.memberships.emptyTitle')}
            description={t('wallet.memberships.emptyDescription')}
            action={{
              label: t('wallet.memberships.emptyAction'),
              onPress: () => openTab('Discover', { segment: 'people' }),
            }}
          />
        }
      />
    </Screen>
  );
}

function MembershipCard({ subscription }: { subscription: TierSubscription }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { id, tier, creator, state } = subscription;
  const isActive = state === 'active';
  const tiersLabel = t(isActive ? 'wallet.memberships.seeTiers' : 'wallet.memberships.rejoin');
  return (
    <Column paddingHorizontal="lg" paddingVertical="sm">
      <Card>
        <UserLine user={creator} />
        <Divider />
        <TierHeading tier={tier} isMuted={!isActive} />
        <RenewalControls key={id} subscription={subscription}>
          <Button
            label={tiersLabel}
            accessibilityLabel={`${tiersLabel}: ${creator.displayName}`}
            variant="outline"
            size="pill"
            onPress={() => openScreen('JoinMembership', { creatorId: creator.id })}
          />
        </RenewalControls>
      </Card>
    </Column>
  );
}
