import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import type { ServerEvent } from '../api/generated';
import { receiveServerEvent } from '../api/realtimeSlice';
import { useAppDispatch } from '../store/hooks';

/** Calls `onEvent` for each realtime event while the component is mounted. */
export function useServerEvents(onEvent: (event: ServerEvent) => void) {
  const dispatch = useAppDispatch();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: receiveServerEvent,
          effect: (action) => handleEvent(action.payload),
        }),
      ),
    [dispatch],
  );
}
