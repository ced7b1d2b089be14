import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAndroidBack } from '../hooks/useAndroidBack';
import type { TabRoutes } from './routes';

/**
 * While a detail pane covers its list, calls `closeDetail` for each action that would pop a pushed
 * screen: Android's back, a press on the active tab, and `openTab`.
 */
export function useReturnToList(isListCovered: boolean, closeDetail: () => void) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const isEnabled = useIsFocused() && isListCovered;
  const showList = useEffectEvent(() => {
    if (isListCovered) closeDetail();
  });

  useAndroidBack(isEnabled, closeDetail);

  useEffect(() => {
    if (!isEnabled) return;
    const tabs = navigation.getParent<BottomTabNavigationProp<TabRoutes>>();
    return tabs.addListener('tabPress', (event) => {
      // The default would also scroll the list to the top.
      event.preventDefault();
      showList();
    });
  }, [navigation, isEnabled]);

  useEffect(() => showList(), [params]);
}
