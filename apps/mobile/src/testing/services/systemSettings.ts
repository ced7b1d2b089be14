import type { SystemSettings } from '../../services/systemSettings';

export function createMockSystemSettings() {
  return { openSettings: jest.fn(() => Promise.resolve()) } satisfies SystemSettings;
}
