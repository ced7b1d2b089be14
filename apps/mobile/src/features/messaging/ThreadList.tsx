import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useNavigator } from '../../navigation/useNavigator';
import { ThreadRow } from './ThreadRow';

export function ThreadList() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  return (
    <PagedList
      query={api.useThreadsInfiniteQuery({ state: 'active' })}
      renderItem={({ item }) => <ThreadRow thread={item} />}
      empty={
        <EmptyState
          icon="message-text-outline"
          title={t('messaging.emptyList.title')}
          description={t('messaging.emptyList.description')}
          action={{
            label: t('messaging.emptyList.action'),
            onPress: () => openScreen('NewThread'),
          }}
        />
      }
    />
  );
}
