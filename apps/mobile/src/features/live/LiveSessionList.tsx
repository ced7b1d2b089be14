import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Column, Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PagedList, usePagedItems } from '../../components/PagedList';
import { useNavigator } from '../../navigation/useNavigator';
import { LiveSessionRow } from './LiveSessionRow';
import { useLiveListPolling } from './useLiveListPolling';

export function LiveSessionList() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useLiveSessionsInfiniteQuery({}, useLiveListPolling());
  // Only creators have Studio's link to their Lives, but any member can host.
  const hasHosted = usePagedItems(api.useHostedLiveSessionsInfiniteQuery({ limit: 1 })).length > 0;
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <LiveSessionRow session={item} />}
      header={
        <>
          <Column paddingHorizontal="lg" paddingVertical="sm">
            <ListRow
              icon="access-point"
              iconColor="live"
              title={t('live.host')}
              subtitle={t('live.explanation')}
              onPress={() => openScreen('LiveForm')}
            />
            {hasHosted && (
              <ListRow
                icon="history"
                title={t('live.hosted.title')}
                subtitle={t('live.hosted.summary')}
                onPress={() => openScreen('HostedLives')}
              />
            )}
          </Column>
          <Divider />
        </>
      }
      empty={
        <EmptyState
          icon="forum-outline"
          iconColor="live"
          title={t('live.empty.title')}
          description={t('live.empty.description')}
        />
      }
    />
  );
}
