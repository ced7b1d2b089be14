import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Tier } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { SOURCE_ICONS } from '../wallet/coinIcon';
import { TierCard, TierCardsSkeleton } from './TierCard';
import { TierMenu } from './TierMenu';

/** The server refuses a further tier with `tier_limit_reached`. */
const MAX_ACTIVE_TIER_COUNT = 5;

export function TiersScreen() {
  const { t } = useTranslation();
  const query = api.useGetCreatorTiersQuery({ id: useAccount().id });
  return (
    <Screen title={t('tier.list.title')}>
      <QueryView query={query} skeleton={<TierCardsSkeleton />}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            <OwnTiers tiers={items} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function OwnTiers({ tiers }: { tiers: Tier[] }) {
  const { t } = useTranslation();
  const { isCreator } = useAccount();
  const { openScreen } = useNavigator();
  const activeTiers = tiers.filter(({ state }) => state === 'active');
  const archivedTiers = tiers.filter(({ state }) => state === 'archived');
  const createAction = { label: t('tier.form.createTitle'), onPress: () => openScreen('TierForm') };

  function renderCreateControl() {
    if (!isCreator)
      return (
        <Notice
          icon="lock-outline"
          title={t('tier.list.notEligible.title')}
          description={t('tier.list.notEligible.description')}
        />
      );
    if (activeTiers.length >= MAX_ACTIVE_TIER_COUNT)
      return (
        <Notice
          icon="information-outline"
          title={t('tier.list.limitReached.title', { limit: MAX_ACTIVE_TIER_COUNT })}
          description={t('tier.list.limitReached.description')}
        />
      );
    return <Button {...createAction} icon="plus" variant="outline" />;
  }

  if (tiers.length === 0) {
    return (
      <EmptyState
        icon={SOURCE_ICONS.tier}
        iconColor="coin"
        title={t('tier.list.emptyTitle')}
        description={t(
          isCreator ? 'tier.list.emptyDescription' : 'tier.list.notEligible.description',
        )}
        action={isCreator ? createAction : undefined}
      />
    );
  }
  return (
    <>
      <Text color="textSecondary">{t('tier.list.introduction')}</Text>
      {activeTiers.map((tier) => (
        <TierCard key={tier.id} tier={tier} trailing={<TierMenu tier={tier} />} />
      ))}
      {renderCreateControl()}
      {archivedTiers.length > 0 && <SectionTitle>{t('tier.list.archived')}</SectionTitle>}
      {archivedTiers.map((tier) => (
        <TierCard key={tier.id} tier={tier} />
      ))}
    </>
  );
}
