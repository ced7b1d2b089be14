import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';

import { useIsOffline } from '../hooks/useIsOffline';
import { useLayout, useScreenInsets } from '../hooks/useLayout';
import { fixedColors, tintColor } from '../theme/colors';
import { createStyles } from '../theme/theme';
import { sizes } from '../theme/tokens';
import type { IconColor } from './Icon';
import { BackButton, ScreenHeader } from './ScreenHeader';

const SCRIM_COLORS = [fixedColors.backdrop, tintColor(fixedColors.black, 0)] as const;

/** Tracks whether a hero has scrolled out from under its HeroHeader. */
export function useHeroScroll() {
  const insets = useScreenInsets();
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isPastHero, setIsPastHero] = useState(false);
  return {
    isPastHero,
    onHeroLayout: (event: LayoutChangeEvent) => setHeroHeight(event.nativeEvent.layout.height),
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsPastHero(event.nativeEvent.contentOffset.y + insets.top + sizes.header > heroHeight),
  };
}

interface HeroHeaderProps {
  title: string;
  isPastHero: boolean;
  renderTrailing: (color: IconColor) => ReactNode;
}

/**
 * Floats on a scrim over a full-bleed hero, and becomes the standard header past it. Render it as
 * the first child of a Screen whose `header` is null.
 */
export function HeroHeader({ title, isPastHero, renderTrailing }: HeroHeaderProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const { hasRail } = useLayout();
  // The offline strip already takes the top inset.
  const paddingTop = useIsOffline() ? 0 : insets.top;
  const isHeroUnderStatusBar = isFocused && !isPastHero && !hasRail && paddingTop > 0;
  const color = isPastHero ? 'textPrimary' : 'onImage';

  return (
    <View style={[styles.overlay, isPastHero && styles.opaque, { paddingTop }]}>
      {isHeroUnderStatusBar && <StatusBar style="light" />}
      {!isPastHero && (
        <LinearGradient colors={SCRIM_COLORS} style={[StyleSheet.absoluteFill, styles.scrim]} />
      )}
      <ScreenHeader
        title={isPastHero ? title : undefined}
        leading={<BackButton color={color} />}
        trailing={renderTrailing(color)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaque: { backgroundColor: colors.background },
  scrim: { bottom: -sizes.header, pointerEvents: 'none' },
}));
