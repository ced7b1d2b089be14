import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useNavigator } from '../../navigation/useNavigator';
import { LiveSessionRow } from './LiveSessionRow';

export function HostedLivesScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useHostedLiveSessionsInfiniteQuery({});
  const hostAction = { label: t('live.host'), onPress: () => openScreen('LiveForm') };
  return (
    <Screen title={t('live.hosted.title')} trailing={<IconButton icon="plus" {...hostAction} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <LiveSessionRow session={item} />}
        empty={
          <EmptyState
            icon="access-point"
            iconColor="live"
            title={t('live.hosted.emptyTitle')}
            description={t('live.hosted.emptyDescription')}
            action={hostAction}
          />
        }
      />
    </Screen>
  );
}
