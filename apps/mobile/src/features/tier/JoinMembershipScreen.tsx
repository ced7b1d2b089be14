import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton, SkeletonLine } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { BalanceLink } from '../wallet/BalanceLink';
import { SOURCE_ICONS } from '../wallet/coinIcon';
import { TierCardsSkeleton } from './TierCard';
import { TierOffers } from './TierOffers';

export function JoinMembershipScreen({ route }: ScreenProps<'JoinMembership'>) {
  const { creatorId, tierId } = route.params;
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const isOffline = useIsOffline();
  const tiersQuery = api.useGetCreatorTiersQuery({ id: creatorId });
  const profileQuery = api.useGetProfileQuery({ id: creatorId });

  return (
    <Screen
      title={t('tier.offer.title')}
      footer={
        <>
          <Divider />
          <BalanceLink />
        </>
      }
    >
      <QueryView query={tiersQuery} skeleton={<TierCardsSkeleton />}>
        {(tiers) =>
          tiers.items.length === 0 && !tiers.subscription ? (
            <EmptyState
              icon={SOURCE_ICONS.tier}
              iconColor="coin"
              title={t('tier.offer.emptyTitle')}
              description={t('tier.offer.emptyDescription')}
              action={{ label: t('common.unavailable.action'), onPress: goBack }}
            />
          ) : (
            <ScrollContent onRefresh={tiersQuery.refetch}>
              {profileQuery.data && <UserLine user={profileQuery.data} />}
              {profileQuery.isLoading && (
                <Skeleton>
                  <SkeletonLine />
                </Skeleton>
              )}
              <Text color="textSecondary">{t('tier.offer.introduction')}</Text>
              {isOffline && (
                <Notice
                  icon="cloud-off-outline"
                  title={t('tier.offer.offline.title')}
                  description={t('tier.offer.offline.description')}
                />
              )}
              <TierOffers tiers={tiers} requiredTierId={tierId} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
