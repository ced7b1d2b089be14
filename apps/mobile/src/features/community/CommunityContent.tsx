import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import type { Community } from '../../api/generated';
import { Column } from '../../components/Layout';
import { type PagedListProps, PagedRows } from '../../components/PagedList';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { canModerate, isActiveMember } from '../communityList/membership';
import { ContributionListSkeleton } from '../contribution/ContributionList';
import { ContributionRow } from '../contribution/ContributionRow';
import { TagChips } from '../tags/TagChips';
import { CommunityDescription } from './CommunityDescription';
import { CommunityHero } from './CommunityHero';
import { EmptyCommunityTab } from './EmptyCommunityTab';
import { MemberRow } from './MemberRow';
import { PostPrompt } from './PostPrompt';
import { RuleRow } from './RuleRow';
import {
  COMMUNITY_TABS,
  type CommunityTab,
  type CommunityTabRow,
  useCommunityTabRows,
} from './useCommunityTabRows';

function getItemType(row: CommunityTabRow): string {
  if ('rule' in row) return 'rule';
  return 'user' in row ? 'member' : row.type;
}

interface CommunityContentProps extends Pick<
  PagedListProps<CommunityTabRow>,
  'onRefresh' | 'onScroll'
> {
  community: Community;
  onHeroLayout: ViewProps['onLayout'];
}

/** All tabs share one list, so selecting a tab keeps the hero and the scroll position. */
export function CommunityContent({ community, onHeroLayout, ...listProps }: CommunityContentProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<CommunityTab>('posts');
  const { query, rows } = useCommunityTabRows(community, tab);
  const tabs = COMMUNITY_TABS.map((key) => ({ key, label: t(`community.tabs.${key}.label`) }));

  const renderItem = useCallback<ListRenderItem<CommunityTabRow>>(
    ({ item, index }) => {
      if ('rule' in item) return <RuleRow rule={item.rule} index={index} />;
      if ('user' in item) return <MemberRow community={community} member={item} />;
      return (
        <ContributionRow contribution={item} isInCommunity canModerate={canModerate(community)} />
      );
    },
    [community],
  );

  return (
    <PagedRows
      {...listProps}
      query={query}
      rows={rows}
      renderItem={renderItem}
      getItemType={getItemType}
      skeleton={tab === 'members' ? undefined : <ContributionListSkeleton />}
      empty={<EmptyCommunityTab community={community} tab={tab} />}
      header={
        <>
          <CommunityHero community={community} onLayout={onHeroLayout} />
          <CommunityDescription community={community} />
          <UnderlineTabs tabs={tabs} selectedKey={tab} onSelect={setTab} />
          {tab === 'posts' && isActiveMember(community) && <PostPrompt community={community} />}
          {tab === 'rules' && (
            <Column paddingHorizontal="lg" paddingVertical="xs">
              <TagChips tags={community.tags} />
            </Column>
          )}
        </>
      }
    />
  );
}
