import type { Passkeys } from '../../services/passkeys';

export function createMockPasskeys() {
  return {} satisfies Passkeys; // TODO
}
