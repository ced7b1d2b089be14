import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { useSafetyActions } from '../people/useSafetyActions';
import { useRemoveFollower } from './useRemoveFollower';

/** The menu on another user's profile. */
export function ProfileMenu({ profile, onShare }: { profile: Profile; onShare: () => void }) {
  const { t } = useTranslation();
  const safetyActions = useSafetyActions(profile, { targetType: 'user', targetId: profile.id });
  const { confirmRemoval } = useRemoveFollower(profile);
  return (
    <ActionMenu
      title={profile.displayName}
      color="textPrimary"
      actions={[
        { label: t('profile.share'), icon: 'qrcode', onPress: onShare },
        profile.isFollower && {
          label: t('profile.removeFollower.confirm'),
          icon: 'account-minus-outline',
          onPress: confirmRemoval,
        },
        ...safetyActions,
      ]}
    />
  );
}
