import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { api } from '../../api/api';
import { selectIsSocketConnected, sendClientCommand } from '../../api/realtimeSlice';
import { useAccount } from '../../hooks/useAccount';
import { useServerEvents } from '../../hooks/useServerEvents';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { applyRoomEvent } from './roomEvents';
import { useDeviceRegion } from './useDeviceRegion';

/** Loads a room, subscribes the socket to it, and keeps it current. */
export function useLiveRoom(sessionId: string) {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const isFocused = useIsFocused();
  const isConnected = useAppSelector(selectIsSocketConnected);
  const queryArgument = { id: sessionId, region: useDeviceRegion() };

  // A socket is in one room at a time, so a room joins again when another one above it closes.
  useEffect(() => {
    if (isConnected && isFocused) dispatch(sendClientCommand({ type: 'live.join', sessionId }));
  }, [dispatch, sessionId, isConnected, isFocused]);

  useEffect(
    () => () => {
      dispatch(sendClientCommand({ type: 'live.leave', sessionId }));
    },
    [dispatch, sessionId],
  );

  useServerEvents((event) => {
    // A host who has another screen open above the room must stay present after a reconnect.
    if (event.type === 'ready' && !isFocused)
      dispatch(sendClientCommand({ type: 'live.join', sessionId }));
    if (!('sessionId' in event) || event.sessionId !== sessionId || event.type === 'live.delete')
      return;
    if (event.type === 'live.viewers' || event.type === 'live.hand') {
      dispatch(
        api.util.updateQueryData('getLiveRoom', queryArgument, (room) =>
          applyRoomEvent(room, event, account.id),
        ),
      );
    } else {
      dispatch(api.util.invalidateTags([{ type: 'LiveRoom', id: sessionId }]));
    }
  });

  return api.useGetLiveRoomQuery(queryArgument);
}
