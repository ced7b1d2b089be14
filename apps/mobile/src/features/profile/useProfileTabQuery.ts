import { api } from '../../api/api';
import type { Contribution, Reply } from '../../api/generated';
import type { PagedQuery } from '../../components/PagedList';

export type ProfileTab = 'contributions' | 'replies' | 'saved';
export type ProfileItem = Contribution | Reply;

/** Returns the query of `tab` for the user with `id`. The other tabs send no request. */
export function useProfileTabQuery(id: string, tab: ProfileTab): PagedQuery<ProfileItem> {
  const queries = {
    contributions: api.useUserContributionsInfiniteQuery({ id }, { skip: tab !== 'contributions' }),
    replies: api.useUserRepliesInfiniteQuery({ id }, { skip: tab !== 'replies' }),
    saved: api.useSavedContributionsInfiniteQuery({}, { skip: tab !== 'saved' }),
  };
  return queries[tab];
}
