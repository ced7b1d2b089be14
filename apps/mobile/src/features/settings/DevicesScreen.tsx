import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Session } from '../../api/generated';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SessionRow } from './SessionRow';

const renderSession = ({ item }: { item: Session }) => <SessionRow key={item.id} session={item} />;

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = api.useSessionsInfiniteQuery({});
  return (
    <Screen title={t('settings.devices.title')}>
      <PagedList
        query={query}
        renderItem={renderSession}
        header={
          <Column paddingHorizontal="lg" paddingVertical="sm">
            <Text color="textSecondary">{t('settings.devices.description')}</Text>
          </Column>
        }
        // The list always contains the current session.
        empty={<></>}
      />
    </Screen>
  );
}
