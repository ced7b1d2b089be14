import { get } from 'react-native-passkeys';

import { devicePasskeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

// The errors have the shapes that the library's Swift and Kotlin modules reject with.
it.each([
  ['iOS', Object.assign(new Error('Operation not completed'), { code: 'ERR_USER_CANCELLED' })],
  ['Android', Object.assign(new Error('UserCancelled'), { code: 'Passkey Get' })],
])('resolves to null after a cancellation on %s', async (_platform, error) => {
  jest.mocked(get).mockRejectedValue(error);

  await expect(devicePasskeys.getCredential({})).resolves.toBeNull();
});

it('rejects with any other failure', async () => {
  jest.mocked(get).mockRejectedValue(new Error('NoCredentials'));

  await expect(devicePasskeys.getCredential({})).rejects.toThrow('NoCredentials');
});
