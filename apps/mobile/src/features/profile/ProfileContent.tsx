import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/generated';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useAccount } from '../../hooks/useAccount';
import { ContributionListSkeleton } from '../contribution/ContributionList';
import { ContributionRow } from '../contribution/ContributionRow';
import { UserReplyRow } from '../reply/UserReplyRow';
import { EmptyProfileTab } from './EmptyProfileTab';
import { ProfileHeader } from './ProfileHeader';
import { type ProfileItem, type ProfileTab, useProfileTabQuery } from './useProfileTabQuery';

const VISITOR_TABS: ProfileTab[] = ['contributions', 'replies'];
const OWNER_TABS: ProfileTab[] = [...VISITOR_TABS, 'saved'];

const getItemType = (item: ProfileItem) => ('type' in item ? item.type : 'reply');
const renderItem = ({ item }: { item: ProfileItem }) =>
  'type' in item ? <ContributionRow contribution={item} /> : <UserReplyRow reply={item} />;

interface ProfileContentProps extends Pick<PagedListProps<ProfileItem>, 'onRefresh' | 'onScroll'> {
  profile: Profile;
}

/** All tabs share one list, so selecting a tab keeps the header and the scroll position. */
export function ProfileContent({ profile, ...listProps }: ProfileContentProps) {
  const { t } = useTranslation();
  const isOwn = useAccount().id === profile.id;
  const [tab, setTab] = useState<ProfileTab>('contributions');
  const query = useProfileTabQuery(profile.id, tab);
  const tabs = (isOwn ? OWNER_TABS : VISITOR_TABS).map((key) => ({
    key,
    label: t(`profile.tabs.${key}.label`),
  }));
  return (
    <PagedList
      {...listProps}
      query={query}
      renderItem={renderItem}
      getItemType={getItemType}
      skeleton={<ContributionListSkeleton />}
      empty={<EmptyProfileTab tab={tab} name={profile.displayName} isOwn={isOwn} />}
      header={
        <>
          <ProfileHeader profile={profile} isOwn={isOwn} />
          <UnderlineTabs tabs={tabs} selectedKey={tab} onSelect={setTab} />
        </>
      }
    />
  );
}
