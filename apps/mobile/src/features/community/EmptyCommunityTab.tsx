import { useTranslation } from 'react-i18next';

import type { Community } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { useNavigator } from '../../navigation/useNavigator';
import { canReadContent, isActiveMember, isOwner } from '../communityList/membership';
import { useMembershipActions } from '../communityList/useMembershipActions';
import { toCommunitySummary } from './communitySummary';
import type { CommunityTab } from './useCommunityTabRows';

const TAB_ICONS: Record<CommunityTab, IconName> = {
  posts: 'text-box-outline',
  unanswered: 'check-all',
  rules: 'format-list-numbered',
  members: 'account-group-outline',
};

/** Explains why `tab` has no rows, and offers the action that would fill it. */
export function EmptyCommunityTab({ community, tab }: { community: Community; tab: CommunityTab }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  if (tab !== 'rules' && !canReadContent(community)) return <PrivateNotice community={community} />;

  function getAction() {
    if (tab === 'posts' && isActiveMember(community)) {
      const onPress = () => openScreen('Create', { community: toCommunitySummary(community) });
      return { label: t('community.tabs.posts.emptyAction'), onPress };
    }
    if (tab === 'rules' && isOwner(community)) {
      const onPress = () => openScreen('CommunitySettings', { id: community.id });
      return { label: t('community.tabs.rules.emptyAction'), onPress };
    }
    return undefined;
  }

  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={t(`community.tabs.${tab}.emptyTitle`)}
      description={t(`community.tabs.${tab}.emptyDescription`)}
      action={getAction()}
    />
  );
}

function PrivateNotice({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { joinCommunity, isUpdating } = useMembershipActions(community.id);
  if (community.membership?.state === 'requested') {
    return (
      <EmptyState
        icon="clock-outline"
        title={t('community.overview.pending')}
        description={t('community.membership.pending')}
      />
    );
  }
  return (
    <EmptyState
      icon="lock-outline"
      title={t('community.home.privateTitle')}
      description={t('community.home.privateDescription')}
      action={{
        label: t('community.requestToJoin'),
        onPress: joinCommunity,
        isLoading: isUpdating,
      }}
    />
  );
}
