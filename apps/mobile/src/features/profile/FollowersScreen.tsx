import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Person } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { ACTION_ICON_SIZE, actionStyles } from '../contribution/actionStyles';
import { FollowButton } from '../people/FollowButton';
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
            {isOwn ? <FollowerActions key={item.id} follower={item} /> : undefined}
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

function FollowerActions({ follower }: { follower: Person }) {
  const { t } = useTranslation();
  const { confirmRemoval, isRemoving } = useRemoveFollower(follower);
  return (
    <Row style={actionStyles.trailingIcon}>
      <FollowButton user={follower} isPrimary />
      <IconButton
        icon="close"
        size={ACTION_ICON_SIZE}
        color="textSecondary"
        label={t('profile.removeFollower.action', { name: follower.displayName })}
        isDisabled={isRemoving}
        onPress={confirmRemoval}
      />
    </Row>
  );
}
