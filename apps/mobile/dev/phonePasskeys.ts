import { isRunningInExpoGo } from 'expo';

import type { Passkeys } from '../src/services/passkeys';

/** react-native-passkeys throws at import in Expo Go, so it is imported on first use. */
async function loadDevicePasskeys(): Promise<Passkeys> {
  return (await import('../src/services/passkeys')).devicePasskeys;
}

export const phonePasskeys: Passkeys = {
  isSupported: () => !isRunningInExpoGo(),
  createCredential: async (options) => (await loadDevicePasskeys()).createCredential(options),
  getCredential: async (options) => (await loadDevicePasskeys()).getCredential(options),
};
