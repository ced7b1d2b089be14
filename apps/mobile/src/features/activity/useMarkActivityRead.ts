import { useEffect } from 'react';

import { api } from '../../api/api';
import type { Activity } from '../../api/generated';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useAppDispatch } from '../../store/hooks';

function markCachedItemsRead() {
  return api.util.updateQueryData('activity', {}, ({ pages }) => {
    for (const item of pages.flatMap((page) => page.items)) item.read = true;
  });
}

/**
 * Marks `items`, which are newest first, as read on the server as soon as the viewer sees them. They
 * keep their unread markers until the viewer leaves the list.
 */
export function useMarkActivityRead(items: Activity[], isSelected: boolean) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isSeen = useIsScreenVisible() && isSelected && items.length > 0;
  const { data: unread } = api.useGetUnreadActivityCountQuery();
  const [markActivityRead] = api.useMarkActivityReadMutation();
  const until = isSeen && !isOffline && unread?.count ? items[0]?.createdAt : undefined;

  useEffect(() => {
    // After a failure the badge stays until the list is next opened.
    if (until) void markActivityRead({ activityReadInput: { until } });
  }, [until, markActivityRead]);

  useEffect(() => {
    if (isSeen) return () => void dispatch(markCachedItemsRead());
  }, [isSeen, dispatch]);
}
