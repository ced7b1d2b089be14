import type { Passkeys } from '../../services/passkeys';

export const MOCK_CREDENTIAL = { id: 'credential-id', type: 'public-key' };

export function createMockPasskeys() {
  const passkeys: Passkeys = {
    isSupported: jest.fn(() => true),
    createCredential: jest.fn(() => Promise.resolve(MOCK_CREDENTIAL)),
    getCredential: jest.fn(() => Promise.resolve(MOCK_CREDENTIAL)),
  };
  return jest.mocked(passkeys);
}
