import { act, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setInForeground } from '../store/connectivitySlice';
import { acceptSocket, emitServerEvent, FakeSocket } from '../testing/FakeSocket';
import { installFakeTimers } from '../testing/fakeTimers';
import { mockError } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import { PING_INTERVAL_MS, PONG_TIMEOUT_MS } from './realtime';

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

describe('realtime heartbeat', () => {
  beforeEach(installFakeTimers);
  afterEach(() => jest.useRealTimers());

  function advanceTime(durationMs: number) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  async function openIdleSocket() {
    await renderScreen(['Guidelines']);
    const socket = acceptSocket();
    await advanceTime(PING_INTERVAL_MS);
    return socket;
  }

  it('pings an idle socket', async () => {
    const socket = await openIdleSocket();

    expect(socket.sentCommands).toContainEqual({ type: 'ping' });
  });

  it('keeps the socket when the pong arrives', async () => {
    const socket = await openIdleSocket();

    emitServerEvent({ type: 'pong' });
    await advanceTime(PONG_TIMEOUT_MS);

    expect(socket.readyState).toBe(FakeSocket.OPEN);
  });

  it('reconnects when neither a pong nor a close event arrives', async () => {
    const socket = await openIdleSocket();
    socket.onclose = undefined;

    await advanceTime(PONG_TIMEOUT_MS);

    await waitFor(() => expect(FakeSocket.instances).toHaveLength(2));
  });

  it('reconnects when the handshake stalls', async () => {
    await renderScreen(['Guidelines']);

    await advanceTime(PING_INTERVAL_MS + PONG_TIMEOUT_MS);

    await waitFor(() => expect(FakeSocket.instances).toHaveLength(2));
  });
});

describe('connectivity', () => {
  it('announces a lost connection to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { setOffline } = await renderScreen(['Guidelines']);

    setOffline(true);

    expect(announce.mock.calls).toEqual([['Offline']]);
  });
});
