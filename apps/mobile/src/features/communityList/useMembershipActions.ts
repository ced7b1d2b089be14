import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import type { Community } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { useRequest } from '../../hooks/useRequest';
import { playToggleHaptic } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import { isActiveMember } from './membership';

/**
 * Returns the viewer's actions on their own membership of the community with `id`. They wait for
 * the server, which decides whether a join is immediate or a request.
 */
export function useMembershipActions(id: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const showToast = useToast();
  const [sendJoin, joinResult] = api.useJoinCommunityMutation();
  const [sendLeave, leaveResult] = api.useLeaveCommunityMutation();

  /** Patches instead of refetching, so that a suggestion keeps its position in its list. */
  function patchMembership(community: Community) {
    const { membership, memberCount } = community;
    dispatch(patchCachedEntity(community, { membership, memberCount }));
  }

  async function createMembership() {
    const community = await sendJoin({ id }).unwrap();
    patchMembership(community);
    playToggleHaptic();
    const outcome = isActiveMember(community) ? 'joined' : 'requested';
    showToast(t(`community.membership.${outcome}`, { name: community.name }));
  }

  async function deleteMembership() {
    patchMembership(await sendLeave({ id }).unwrap());
  }

  function joinCommunity() {
    void runRequest(createMembership);
  }

  function cancelRequest() {
    void runRequest(deleteMembership, { successMessage: t('community.membership.cancelled') });
  }

  function leaveCommunity({ name, visibility }: Community) {
    void runRequest(deleteMembership, {
      confirmation: {
        title: t('community.leave.title', { name }),
        description: t(`community.leave.description.${visibility}`),
        confirmLabel: t('community.leave.confirm'),
        isDestructive: true,
      },
      successMessage: t('community.leave.success', { name }),
    });
  }

  const isUpdating = joinResult.isLoading || leaveResult.isLoading;
  return { joinCommunity, cancelRequest, leaveCommunity, isUpdating };
}
