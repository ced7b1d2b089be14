import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Divider } from '../../components/Layout';
import { PagedList, usePagedItems } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useNavigator } from '../../navigation/useNavigator';
import { LockedContentRow } from './LockedContentRow';

export function LockedContentScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.usePaidContributionsInfiniteQuery({});
  const createAction = {
    label: t('studio.createContribution'),
    onPress: () => openScreen('Create'),
  };
  const hasItems = usePagedItems(query).length > 0;
  return (
    <Screen
      title={t('studio.lockedContent.title')}
      trailing={hasItems && <IconButton icon="plus" {...createAction} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <LockedContentRow contribution={item} />}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            icon="lock-outline"
            iconColor="coin"
            title={t('studio.lockedContent.emptyTitle')}
            description={t('studio.lockedContent.emptyDescription')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
