import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '../../api/generated';
import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { useConfirm } from '../../components/ConfirmDialog';
import type { IconColor } from '../../components/Icon';
import { useNavigator } from '../../navigation/useNavigator';
import { canModerate, isActiveMember, isOwner } from '../communityList/membership';
import { useMembershipActions } from '../communityList/useMembershipActions';
import { CommunityShareSheet } from './CommunityShareSheet';
import { toCommunitySummary } from './communitySummary';

export function CommunityMenu({ community, color }: { community: Community; color: IconColor }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const confirmAction = useConfirm();
  const { id, name } = community;
  const { leaveCommunity } = useMembershipActions(id);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const isMember = isActiveMember(community);

  async function offerOwnershipTransfer() {
    const isConfirmed = await confirmAction({
      title: t('community.leave.ownerTitle'),
      description: t('errors.code.owner_must_transfer'),
      confirmLabel: t('community.leave.ownerConfirm'),
    });
    if (isConfirmed) openScreen('ManageCommunity', { id });
  }

  const actions: (MenuAction | false)[] = [
    isMember && {
      label: t('community.home.createPost'),
      icon: 'pencil-outline',
      onPress: () => openScreen('Create', { community: toCommunitySummary(community) }),
    },
    isMember && {
      label: t('community.home.hostLive'),
      icon: 'access-point',
      onPress: () => openScreen('LiveForm', { community: toCommunitySummary(community) }),
    },
    {
      label: t('share.title'),
      icon: 'export-variant',
      onPress: () => setIsShareSheetOpen(true),
    },
    canModerate(community) && {
      label: t('community.manage.title'),
      icon: 'shield-outline',
      onPress: () => openScreen('ManageCommunity', { id }),
    },
    !isOwner(community) && {
      label: t('common.report'),
      icon: 'flag-outline',
      onPress: () => openScreen('Report', { targetType: 'community', targetId: id }),
    },
    isMember && {
      label: t('community.leave.action'),
      icon: 'logout',
      isDestructive: true,
      onPress: () =>
        isOwner(community) ? void offerOwnershipTransfer() : leaveCommunity(community),
    },
  ];

  return (
    <>
      <ActionMenu title={name} label={t('community.home.menu')} color={color} actions={actions} />
      {isShareSheetOpen && (
        <CommunityShareSheet community={community} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </>
  );
}
