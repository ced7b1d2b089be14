import type { Passkeys } from '../../src/services/passkeys';

export const browserPasskeys: Passkeys = {}; // TODO
