import { selectIsOffline } from '../store/connectivitySlice';
import type { AppDispatch, RootState, StartListening } from '../store/types';
import { api } from './api';
import { getBackoffDelayMs } from './backoff';
import type { ClientCommand, ServerEvent } from './generated';
import {
  markDisconnected,
  receiveServerEvent,
  selectIsSocketConnected,
  sendClientCommand,
} from './realtimeSlice';

export const PING_INTERVAL_MS = 20_000;
export const PONG_TIMEOUT_MS = 10_000;

/** Returns the token to connect with, or null while there should be no socket. */
function selectSocketToken(state: RootState): string | null {
  const shouldConnect =
    state.session.account?.isOnboarded &&
    state.connectivity.isInForeground &&
    !selectIsOffline(state);
  return shouldConnect ? state.session.token : null;
}

function openSocket(apiUrl: string, token: string, dispatch: AppDispatch) {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
  const sendCommand = (command: ClientCommand) => {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(command));
  };
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  /** A half-open socket fires no close event, so only a ping without a reply reveals it. */
  function restartHeartbeat(onTimeout: () => void) {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      sendCommand({ type: 'ping' });
      heartbeatTimer = setTimeout(onTimeout, PONG_TIMEOUT_MS);
    }, PING_INTERVAL_MS);
  }

  const disconnection = new Promise<void>((resolve) => {
    // Starting before the socket opens also bounds a stalled handshake.
    restartHeartbeat(resolve);
    socket.onopen = () => sendCommand({ type: 'authenticate', token });
    socket.onclose = () => resolve();
    socket.onmessage = ({ data }) => {
      restartHeartbeat(resolve);
      // The contract defines every frame as a ServerEvent.
      dispatch(receiveServerEvent(JSON.parse(String(data)) as ServerEvent));
    };
  });
  return {
    sendCommand,
    disconnection,
    close() {
      clearTimeout(heartbeatTimer);
      socket.onmessage = null;
      socket.close();
    },
  };
}

/** Keeps one socket open while a member is signed in, online and in the foreground. */
export function registerRealtimeListeners(startListening: StartListening) {
  let currentSocket: ReturnType<typeof openSocket> | undefined;

  startListening({
    predicate: (_action, state, previousState) =>
      selectSocketToken(state) !== selectSocketToken(previousState),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      listener.dispatch(markDisconnected());
      const token = selectSocketToken(listener.getState());
      let failureCount = 0;
      while (token) {
        const socket = openSocket(listener.extra.apiUrl, token, listener.dispatch);
        currentSocket = socket;
        try {
          await listener.pause(socket.disconnection);
        } finally {
          socket.close();
        }
        failureCount = selectIsSocketConnected(listener.getState()) ? 0 : failureCount + 1;
        listener.dispatch(markDisconnected());
        // The refetch tells a revoked session and an unreachable server from a dropped connection.
        listener.dispatch(api.util.invalidateTags(['Account']));
        await listener.delay(getBackoffDelayMs(failureCount));
      }
    },
  });

  startListening({
    actionCreator: sendClientCommand,
    effect: (action, listener) => {
      if (selectIsSocketConnected(listener.getState())) currentSocket?.sendCommand(action.payload);
    },
  });
}
