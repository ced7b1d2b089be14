import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';

/** True while the device has no network or the server does not answer. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
