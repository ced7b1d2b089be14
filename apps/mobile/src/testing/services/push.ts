import type { PermissionStatus, Push, Reminder } from '../../services/push';

export function createMockPush() {
  return {
    register: jest.fn<Promise<PermissionStatus>, []>().mockResolvedValue('granted'),
    onReceive: jest.fn<() => void, [(sessionId: string) => void]>().mockReturnValue(jest.fn()),
    getPermissionStatus: jest.fn<Promise<PermissionStatus>, []>().mockResolvedValue('granted'),
    scheduleReminder: jest.fn<Promise<void>, [Reminder]>().mockResolvedValue(),
    cancelReminder: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
    clearReminders: jest.fn<Promise<void>, []>().mockResolvedValue(),
  } satisfies Push;
}
