import { useMemo } from 'react';

import { api } from '../../api/api';
import type { CommunityMember, MembershipState } from '../../api/generated';
import { usePagedItems } from '../../components/PagedList';

/** A membership has no id of its own, so a list keys it by its user's. */
export type MemberListItem = CommunityMember & { id: string };

/** Returns the query and the rows of a community's memberships in `state`. */
export function useMemberRows(
  communityId: string,
  state: MembershipState,
  options?: { skip: boolean },
) {
  const query = api.useCommunityMembersInfiniteQuery({ id: communityId, state }, options);
  const members = usePagedItems(query);
  const rows = useMemo<MemberListItem[]>(
    () => members.map((member) => ({ ...member, id: member.user.id })),
    [members],
  );
  return { query, rows };
}
