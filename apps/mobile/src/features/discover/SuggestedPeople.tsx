import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../navigation/useNavigator';
import { PersonList } from '../people/PersonList';

export function SuggestedPeople() {
  const { t } = useTranslation();
  const { openTab } = useNavigator();
  const query = api.useSuggestedPeopleInfiniteQuery({});
  return (
    <PersonList
      query={query}
      empty={
        <EmptyState
          icon="account-multiple-check-outline"
          title={t('discover.people.emptyTitle')}
          description={t('discover.people.emptyDescription')}
          action={{
            label: t('discover.people.emptyAction'),
            onPress: () => openTab('Discover', { segment: 'communities' }),
          }}
        />
      }
    />
  );
}
