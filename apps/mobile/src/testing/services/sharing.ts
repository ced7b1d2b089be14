import type { Sharing } from '../../services/sharing';

export function createMockSharing() {
  return {} satisfies Sharing; // TODO
}
