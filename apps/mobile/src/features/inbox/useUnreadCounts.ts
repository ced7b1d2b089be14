import { api } from '../../api/api';
import type { InboxSegment } from '../../navigation/routes';

export function useUnreadCounts(): Record<InboxSegment, number> {
  const { data: threadCounts } = api.useGetUnreadThreadCountsQuery();
  const { data: activityCount } = api.useGetUnreadActivityCountQuery();
  return {
    messages: threadCounts?.unreadThreadCount ?? 0,
    activity: activityCount?.count ?? 0,
    requests: threadCounts?.requestCount ?? 0,
  };
}
