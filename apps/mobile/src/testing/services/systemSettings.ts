import { deviceSystemSettings, type SystemSettings } from '../../services/systemSettings';

export function createMockSystemSettings() {
  return {
    ...deviceSystemSettings,
    openSettings: jest.fn(() => Promise.resolve()),
  } satisfies SystemSettings;
}
