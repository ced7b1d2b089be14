import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';

interface FollowButtonProps {
  user: UserSummary;
  /** Fills the button, for a screen whose main action is to follow. */
  isPrimary?: boolean;
}

/** Toggles following at once in every list. Renders nothing when `user` is the viewer. */
export function FollowButton({ user, isPrimary = false }: FollowButtonProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const updateOptimistically = useOptimisticUpdate();
  const [followUser] = api.useFollowUserMutation();
  const [unfollowUser] = api.useUnfollowUserMutation();
  if (user.id === account.id) return null;

  const { id, displayName: name, isFollowed = false } = user;

  function toggleFollow() {
    const sendRequest = isFollowed ? unfollowUser : followUser;
    updateOptimistically(user, { isFollowed: !isFollowed }, () => sendRequest({ id }).unwrap());
  }

  return (
    <Button
      size="pill"
      variant={isPrimary && !isFollowed ? 'primary' : 'outline'}
      label={t(isFollowed ? 'people.following' : 'people.follow')}
      accessibilityLabel={t(isFollowed ? 'people.followingName' : 'people.followName', { name })}
      onPress={toggleFollow}
    />
  );
}
