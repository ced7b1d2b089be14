import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Contribution } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useNavigator } from '../../navigation/useNavigator';
import { AccessSheet } from './AccessSheet';
import { LockedContentRow } from './LockedContentRow';

export function LockedContentScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.usePaidContributionsInfiniteQuery({});
  const [editedContribution, setEditedContribution] = useState<Contribution | null>(null);
  return (
    <Screen title={t('studio.lockedContent.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <LockedContentRow contribution={item} onEdit={() => setEditedContribution(item)} />
        )}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            icon="lock-outline"
            iconColor="coin"
            title={t('studio.lockedContent.emptyTitle')}
            description={t('studio.lockedContent.emptyDescription')}
            action={{ label: t('studio.createContribution'), onPress: () => openScreen('Create') }}
          />
        }
      />
      {editedContribution && (
        <AccessSheet
          contribution={editedContribution}
          onClose={() => setEditedContribution(null)}
        />
      )}
    </Screen>
  );
}
