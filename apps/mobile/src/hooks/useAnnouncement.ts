import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes, unless another screen is in
 * front. iOS ignores `aria-live`, and both platforms ignore the alert role.
 */
export function useAnnouncement(message: string | undefined) {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
