import { useIsFocused } from '@react-navigation/native';

import { selectIsSocketConnected } from '../../api/realtimeSlice';
import { useAppSelector } from '../../store/hooks';

const POLLING_INTERVAL_MS = 60_000;

/** Query options for a visible list of rooms. Only people inside a room receive its end as an event. */
export function useLiveListPolling() {
  const isFocused = useIsFocused();
  const isConnected = useAppSelector(selectIsSocketConnected);
  return { pollingInterval: isFocused && isConnected ? POLLING_INTERVAL_MS : 0 };
}
