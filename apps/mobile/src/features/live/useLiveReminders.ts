export function useLiveReminders() {
  // TODO
}
