import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useNavigator } from '../../navigation/useNavigator';
import { ContributionList } from '../contribution/ContributionList';
import { SOURCE_ICONS } from '../wallet/coinIcon';

export function UnlockedItemsScreen() {
  const { t } = useTranslation();
  const { openTab } = useNavigator();
  const query = api.useUnlockedContributionsInfiniteQuery({});
  return (
    <Screen title={t('wallet.unlockedItems.title')}>
      <ContributionList
        query={query}
        empty={
          <EmptyState
            icon={SOURCE_ICONS.unlock}
            iconColor="coin"
            title={t('wallet.unlockedItems.emptyTitle')}
            description={t('wallet.unlockedItems.emptyDescription')}
            action={{
              label: t('wallet.unlockedItems.emptyAction'),
              onPress: () => openTab('Discover', { segment: 'forYou' }),
            }}
          />
        }
      />
    </Screen>
  );
}
