import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { OpportunityRole } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column, Divider } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TabPanels } from '../../components/TabPanels';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useNavigator } from '../../navigation/useNavigator';
import { OwnOpportunityRow } from './OwnOpportunityRow';

const ROLES: OpportunityRole[] = ['poster', 'responder'];

export function OwnOpportunitiesScreen() {
  const { t } = useTranslation();
  const { openScreen, openTab } = useNavigator();
  const [selectedRole, setSelectedRole] = useState<OpportunityRole>('poster');
  const openForm = () => openScreen('Compose', { type: 'opportunity' });
  const openDiscover = () => openTab('Discover', { segment: 'opportunities' });

  return (
    <Screen
      title={t('opportunity.own.title')}
      trailing={<IconButton icon="plus" label={t('opportunity.own.create')} onPress={openForm} />}
    >
      <UnderlineTabs
        tabs={ROLES.map((key) => ({ key, label: t(`opportunity.own.${key}.tab`) }))}
        selectedKey={selectedRole}
        onSelect={setSelectedRole}
      />
      <TabPanels
        selectedKey={selectedRole}
        panels={{
          poster: <OwnOpportunityList viewerRole="poster" onEmptyAction={openForm} />,
          responder: <OwnOpportunityList viewerRole="responder" onEmptyAction={openDiscover} />,
        }}
      />
    </Screen>
  );
}

interface OwnOpportunityListProps {
  viewerRole: OpportunityRole;
  onEmptyAction: () => void;
}

function OwnOpportunityList({ viewerRole, onEmptyAction }: OwnOpportunityListProps) {
  const { t } = useTranslation();
  const query = api.useOwnOpportunitiesInfiniteQuery({ role: viewerRole });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <OwnOpportunityRow contribution={item} />}
      empty={
        <EmptyState
          icon="handshake-outline"
          title={t(`opportunity.own.${viewerRole}.emptyTitle`)}
          description={t(`opportunity.own.${viewerRole}.emptyDescription`)}
          action={{ label: t(`opportunity.own.${viewerRole}.emptyAction`), onPress: onEmptyAction }}
        />
      }
      skeleton={
        <Skeleton count={5}>
          <Column gap="md" padding="lg">
            <SkeletonBlock width="30%" height={20} corner="full" />
            <SkeletonBlock width="80%" height={18} />
            <SkeletonBlock width="40%" />
          </Column>
          <Divider />
        </Skeleton>
      }
    />
  );
}
