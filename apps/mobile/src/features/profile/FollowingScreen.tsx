import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { PersonList } from '../people/PersonList';

export function FollowingScreen({ route }: ScreenProps<'Following'>) {
  const { t } = useTranslation();
  const { openTab } = useNavigator();
  const isOwn = useAccount().id === route.params.userId;
  const query = api.useFolloweesInfiniteQuery({ id: route.params.userId });
  const action = {
    label: t('profile.following.emptyAction'),
    onPress: () => openTab('Discover', { segment: 'people' }),
  };
  return (
    <Screen title={t('profile.following.title')}>
      <PersonList
        query={query}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t('profile.following.emptyTitle')}
            description={t(
              isOwn ? 'profile.following.ownerEmpty' : 'profile.following.visitorEmpty',
            )}
            action={isOwn ? action : undefined}
          />
        }
      />
    </Screen>
  );
}
