import type { SystemSettings } from '../../services/systemSettings';

export function createMockSystemSettings() {
  return {} satisfies SystemSettings; // TODO
}
