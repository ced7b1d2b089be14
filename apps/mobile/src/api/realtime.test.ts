import { act, waitFor } from '@testing-library/react-native';

import { setInForeground } from '../store/connectivitySlice';
import { acceptSocket, FakeSocket } from '../testing/FakeSocket';
import { mockError } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';

describe('realtime connection', () => {
  it('authenticates in the first frame', async () => {
    await renderScreen(['Guidelines']);

    expect(acceptSocket().sentCommands).toEqual([{ type: 'authenticate', token: 'test-token' }]);
  });

  it('reconnects after the socket closes', async () => {
    await renderScreen(['Guidelines']);

    acceptSocket().close();

    await waitFor(() => expect(FakeSocket.instances).toHaveLength(2));
  });

  it('closes the socket in the background', async () => {
    const { store } = await renderScreen(['Guidelines']);
    const socket = acceptSocket();

    act(() => void store.dispatch(setInForeground(false)));

    await waitFor(() => expect(socket.readyState).toBe(FakeSocket.CLOSED));
  });

  it('ends the session when the socket closes because it was revoked', async () => {
    const { services } = await renderScreen(['Guidelines']);
    const socket = acceptSocket();
    mockError('get', '/me', 401, 'unauthorized');

    socket.close();

    await waitFor(async () => expect(await services.tokenStore.readToken()).toBeNull());
  });
});
