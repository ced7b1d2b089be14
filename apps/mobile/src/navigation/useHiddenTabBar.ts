import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabRoutes } from './routes';

/** Hides the tab bar while `isHidden` is true and the calling screen is focused. */
export function useHiddenTabBar(isHidden: boolean) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!isHidden) return;
      const tabs = navigation.getParent<BottomTabNavigationProp<TabRoutes>>();
      tabs.setOptions({ tabBarStyle: { display: 'none' } });
      return () => tabs.setOptions({ tabBarStyle: undefined });
    }, [navigation, isHidden]),
  );
}
