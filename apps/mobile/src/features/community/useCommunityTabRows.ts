import { useMemo } from 'react';

import { api } from '../../api/api';
import type { Community, Contribution } from '../../api/generated';
import { type PagedQuery, usePagedItems } from '../../components/PagedList';
import { canReadContent } from '../communityList/membership';
import { type MemberListItem, useMemberRows } from './useMemberRows';

export const COMMUNITY_TABS = ['posts', 'unanswered', 'rules', 'members'] as const;

export type CommunityTab = (typeof COMMUNITY_TABS)[number];
export type CommunityTabRow = Contribution | MemberListItem | { id: string; rule: string };

/** The query of rows that need no request. */
const STATIC_QUERY: PagedQuery<never> = {
  currentData: { pages: [] },
  isFetching: false,
  isFetchingNextPage: false,
  hasNextPage: false,
  refetch: () => undefined,
  fetchNextPage: () => undefined,
};

/** Returns the rows of `tab` and their query. The other tabs send no request. */
export function useCommunityTabRows(
  community: Community,
  tab: CommunityTab,
): { query: PagedQuery<unknown>; rows: CommunityTabRow[] } {
  const { id, rules } = community;
  const isReadable = canReadContent(community);
  const isFeedTab = tab === 'posts' || tab === 'unanswered';
  const feedQuery = api.useCommunityFeedInfiniteQuery(
    tab === 'unanswered' ? { id, unanswered: true } : { id },
    { skip: !isReadable || !isFeedTab },
  );
  const contributions = usePagedItems(feedQuery);
  const members = useMemberRows(id, 'active', { skip: !isReadable || tab !== 'members' });
  const ruleRows = useMemo(
    () => rules.map((rule, index) => ({ id: `rule-${index}`, rule })),
    [rules],
  );

  if (tab === 'rules') return { query: STATIC_QUERY, rows: ruleRows };
  if (!isReadable) return { query: STATIC_QUERY, rows: [] };
  return isFeedTab ? { query: feedQuery, rows: contributions } : members;
}
