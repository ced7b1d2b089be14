import { useUnreadCounts } from './useUnreadCounts';

export function useInboxBadgeCount(): number {
  const { messages, activity, requests } = useUnreadCounts();
  return messages + activity + requests;
}
