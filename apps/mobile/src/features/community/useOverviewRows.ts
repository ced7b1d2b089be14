import { useMemo } from 'react';

import { api } from '../../api/api';
import type { Community } from '../../api/generated';
import { usePagedItems } from '../../components/PagedList';
import { isActiveMember } from '../communityList/membership';

type OverviewSection = 'joined' | 'pending' | 'suggested';

/** A row without `community` is the title of its section. */
export interface OverviewRow {
  id: string;
  section: OverviewSection;
  community?: Community;
}

function buildSection(section: OverviewSection, communities: Community[]): OverviewRow[] {
  if (communities.length === 0) return [];
  const rows = communities.map((community) => ({ id: community.id, section, community }));
  return [{ id: section, section }, ...rows];
}

function buildRows(ownCommunities: Community[], suggestions: Community[]): OverviewRow[] {
  const joined = ownCommunities.filter(isActiveMember);
  const pending = ownCommunities.filter(({ membership }) => membership?.state === 'requested');
  const listedIds = new Set([...joined, ...pending].map(({ id }) => id));
  const suggested = suggestions.filter(({ id }) => !listedIds.has(id));
  return [
    ...buildSection('joined', joined),
    ...buildSection('pending', pending),
    ...buildSection('suggested', suggested),
  ];
}

/** Chains two paged queries into one list: the viewer's communities, and then suggestions. */
export function useOverviewRows() {
  const ownQuery = api.useOwnCommunitiesInfiniteQuery({});
  const suggestionsQuery = api.useSuggestedCommunitiesInfiniteQuery({});
  const ownCommunities = usePagedItems(ownQuery);
  const suggestions = usePagedItems(suggestionsQuery);
  const isOwnListComplete = ownQuery.currentData !== undefined && !ownQuery.hasNextPage;

  const rows = useMemo(
    () => buildRows(ownCommunities, isOwnListComplete ? suggestions : []),
    [ownCommunities, suggestions, isOwnListComplete],
  );
  const [activeQuery, inactiveQuery] =
    isOwnListComplete && !ownQuery.error
      ? [suggestionsQuery, ownQuery]
      : [ownQuery, suggestionsQuery];
  return { rows, query: activeQuery, onRefresh: inactiveQuery.refetch };
}
