import { act } from '@testing-library/react-native';

import type { ServerEvent } from '../api/generated';

/** Replaces the global WebSocket. It stays in the connecting state until a test accepts it. */
export class FakeSocket {
  static readonly OPEN = 1;
  static readonly CLOSED = 3;
  static instances: FakeSocket[] = [];

  readyState = 0;
  sentCommands: unknown[] = [];
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: ((event: { data: string }) => void) | null;

  constructor() {
    FakeSocket.instances.push(this);
  }

  send(frame: string) {
    this.sentCommands.push(JSON.parse(frame));
  }

  close() {
    this.readyState = FakeSocket.CLOSED;
    this.onclose?.();
  }
}

function getLatestSocket(): FakeSocket {
  const socket = FakeSocket.instances.at(-1);
  if (!socket) throw new Error('the app has not opened a socket');
  return socket;
}

export function emitServerEvent(event: ServerEvent) {
  act(() => {
    getLatestSocket().onmessage?.({ data: JSON.stringify(event) });
  });
}

/** Completes the handshake of the app's latest socket. */
export function acceptSocket(): FakeSocket {
  const socket = getLatestSocket();
  socket.readyState = FakeSocket.OPEN;
  socket.onopen?.();
  emitServerEvent({ type: 'ready' });
  return socket;
}
