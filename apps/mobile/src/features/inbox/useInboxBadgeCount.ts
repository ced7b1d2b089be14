export function useInboxBadgeCount(): number {
  return 0; // TODO
}
