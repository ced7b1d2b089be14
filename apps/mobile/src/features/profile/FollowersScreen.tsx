import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Person } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { PersonRow } from '../people/PersonRow';
import { useRemoveFollower } from './useRemoveFollower';

export function FollowersScreen({ route }: ScreenProps<'Followers'>) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const isOwn = useAccount().id === route.params.userId;
  const query = api.useFollowersInfiniteQuery({ id: route.params.userId });
  const action = { label: t('profile.followers.emptyAction'), onPress: () => openScreen('Create') };
  return (
    <Screen title={t('profile.followers.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <PersonRow person={item}>
            {isOwn ? <RemoveFollowerButton key={item.id} follower={item} /> : undefined}
          </PersonRow>
        )}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title={t('profile.followers.emptyTitle')}
            description={t(
              isOwn ? 'profile.followers.ownerEmpty' : 'profile.followers.visitorEmpty',
            )}
            action={isOwn ? action : undefined}
          />
        }
      />
    </Screen>
  );
}

function RemoveFollowerButton({ follower }: { follower: Person }) {
  const { t } = useTranslation();
  const { confirmRemoval, isRemoving } = useRemoveFollower(follower);
  return (
    <Button
      size="pill"
      variant="outline"
      label={t('common.remove')}
      accessibilityLabel={t('profile.removeFollower.action', { name: follower.displayName })}
      isLoading={isRemoving}
      onPress={confirmRemoval}
    />
  );
}
