import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '../store/hooks';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector((state) => isFocused && state.connectivity.isInForeground);
}
