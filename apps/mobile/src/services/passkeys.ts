import { create, get, isSupported } from 'react-native-passkeys';

import type { PasskeyResponse } from '../api/generated';

/** Takes the server's WebAuthn options in their JSON form. Resolves to null if the user cancels. */
export type PasskeyCeremony = (options: object) => Promise<PasskeyResponse['credential'] | null>;

export interface Passkeys {
  isSupported: () => boolean;
  createCredential: PasskeyCeremony;
  getCredential: PasskeyCeremony;
}

/** iOS reports a cancellation in the error's code, and Android in its message. */
function ignoreCancellation(error: unknown): null {
  const isCancellation =
    error instanceof Error &&
    (('code' in error && error.code === 'ERR_USER_CANCELLED') ||
      error.message.includes('UserCancelled'));
  if (!isCancellation) throw error;
  return null;
}

// The contract leaves the options untyped; the server builds them to the WebAuthn specification.
export const devicePasskeys: Passkeys = {
  isSupported,
  async createCredential(options) {
    const request = options as Parameters<typeof create>[0];
    const credential = await create(request).catch(ignoreCancellation);
    return credential && { ...credential };
  },
  async getCredential(options) {
    const request = options as Parameters<typeof get>[0];
    const credential = await get(request).catch(ignoreCancellation);
    return credential && { ...credential };
  },
};
