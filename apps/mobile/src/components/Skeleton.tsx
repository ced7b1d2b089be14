import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 900;

/** Pulses `count` copies of the blocks inside it, and reads as "Loading". */
export function Skeleton({ count = 1, children }: { count?: number; children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulse}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  corner?: keyof typeof radius;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  corner = 'small',
}: SkeletonBlockProps) {
  const colors = useColors();
  return (
    <View
      style={{ width, height, borderRadius: radius[corner], backgroundColor: colors.divider }}
    />
  );
}

/** The shape of a UserLine or a ListRow. */
export function SkeletonLine() {
  return (
    <Row gap="md">
      <SkeletonBlock width={40} height={40} corner="full" />
      <Column flex={1} gap="sm">
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" height={12} />
      </Column>
    </Row>
  );
}

export function RowsSkeleton() {
  return (
    <Skeleton count={6}>
      <Column paddingHorizontal="lg" paddingVertical="md">
        <SkeletonLine />
      </Column>
    </Skeleton>
  );
}
