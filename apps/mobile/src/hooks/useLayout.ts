import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const RAIL_MIN_WIDTH = 700;
const TWO_PANE_MIN_WIDTH = 1000;
/** A phone in landscape or split screen is shorter. The keyboard leaves about 150 points of it. */
const REGULAR_MIN_HEIGHT = 500;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    hasRail: width >= RAIL_MIN_WIDTH,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
    isShort: height < REGULAR_MIN_HEIGHT,
  };
}

/** Returns the safe-area insets that the tab bar or the rail does not already cover. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const isInTabs = use(TabBarLayoutContext) !== undefined;
  const { hasRail } = useLayout();
  if (!isInTabs) return insets;
  return hasRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}
