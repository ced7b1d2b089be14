import { useTranslation } from 'react-i18next';

import type { Community } from '../../api/generated';
import { Button } from '../../components/Button';
import { useNavigator } from '../../navigation/useNavigator';
import { canModerate, isActiveMember, requiresApproval } from './membership';
import { useMembershipActions } from './useMembershipActions';

function getActionName(community: Community) {
  if (canModerate(community)) return 'manage';
  if (isActiveMember(community)) return 'leave';
  if (community.membership?.state === 'requested') return 'cancel';
  return requiresApproval(community) ? 'request' : 'join';
}

interface MembershipButtonProps {
  community: Community;
  /** Shortens "Cancel request", for a row that states the pending request itself. */
  isCompact?: boolean;
}

/** The one action that the viewer's membership of `community` allows next. */
export function MembershipButton({ community, isCompact = false }: MembershipButtonProps) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { id, name } = community;
  const { joinCommunity, cancelRequest, leaveCommunity, isUpdating } = useMembershipActions(id);
  const actionName = getActionName(community);
  const actions = {
    join: joinCommunity,
    request: joinCommunity,
    cancel: cancelRequest,
    leave: () => leaveCommunity(community),
    manage: () => openScreen('ManageCommunity', { id }),
  };
  return (
    <Button
      size="pill"
      variant={actionName === 'join' || actionName === 'request' ? 'primary' : 'secondary'}
      label={
        isCompact && actionName === 'cancel'
          ? t('common.cancel')
          : t(`community.membership.${actionName}.label`)
      }
      accessibilityLabel={t(`community.membership.${actionName}.labelWithName`, { name })}
      isLoading={isUpdating}
      onPress={actions[actionName]}
    />
  );
}
