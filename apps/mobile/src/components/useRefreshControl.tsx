import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';

import { useIsOffline } from '../hooks/useIsOffline';
import { useColors } from '../theme/theme';

/** Returns a scroll view's pull-to-refresh control, which is disabled while offline. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  // iOS ignores `enabled`. Android keeps the control, because removing it remounts the scroll view.
  if (!onRefresh || (isOffline && Platform.OS === 'ios')) return undefined;
  return (
    <RefreshControl
      enabled={!isOffline}
      refreshing={isRefreshing}
      onRefresh={() => void refreshContent()}
      tintColor={colors.textTertiary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
