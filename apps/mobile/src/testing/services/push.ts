import type { Push } from '../../services/push';

export function createMockPush() {
  return {} satisfies Push; // TODO
}
