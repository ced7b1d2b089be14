import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Community, CommunityMember, MembershipUpdate } from '../../api/generated';
import type { MenuAction } from '../../components/ActionMenu';
import type { IconName } from '../../components/Icon';
import { useRequest } from '../../hooks/useRequest';
import { canModerate, isOwner } from '../communityList/membership';

type ActionName = 'promote' | 'demote' | 'transfer' | 'remove';

const ACTIONS: Record<
  ActionName,
  { membershipUpdate: MembershipUpdate; icon: IconName; isDestructive?: boolean }
> = {
  promote: { membershipUpdate: { role: 'moderator' }, icon: 'shield-plus-outline' },
  demote: { membershipUpdate: { role: 'member' }, icon: 'shield-off-outline' },
  transfer: { membershipUpdate: { role: 'owner' }, icon: 'key-outline' },
  remove: {
    membershipUpdate: { state: 'removed' },
    icon: 'account-remove-outline',
    isDestructive: true,
  },
};

function listAllowedActions(community: Community, { role }: CommunityMember): ActionName[] {
  if (role === 'owner') return [];
  if (isOwner(community)) return [role === 'member' ? 'promote' : 'demote', 'transfer', 'remove'];
  return canModerate(community) && role === 'member' ? ['remove'] : [];
}

/** Returns the menu actions that the viewer's role in `community` allows on `member`. */
export function useMemberActions(community: Community, member: CommunityMember): MenuAction[] {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [updateMembership] = api.useUpdateMembershipMutation();
  const { id: userId, displayName: name } = member.user;

  return listAllowedActions(community, member).map((actionName) => {
    const { membershipUpdate, icon, isDestructive } = ACTIONS[actionName];
    const label = t(`community.member.${actionName}.label`);
    const confirmation = {
      title: t(`community.member.${actionName}.title`, { name }),
      description: t(`community.member.${actionName}.description`),
      confirmLabel: label,
      isDestructive,
    };
    const successMessage = t(`community.member.${actionName}.success`, { name });
    const sendUpdate = () =>
      updateMembership({ id: community.id, userId, membershipUpdate }).unwrap();
    const onPress = () => void runRequest(sendUpdate, { confirmation, successMessage });
    return { label, icon, isDestructive, onPress };
  });
}
