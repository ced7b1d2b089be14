import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { GiftName } from '../../api/generated';
import { IconDisc } from '../../components/IconDisc';
import { useServerEvents } from '../../hooks/useServerEvents';
import { durations, spacing } from '../../theme/tokens';
import { GIFT_ICONS } from './giftIcons';

const HOLD_DURATION_MS = 900;

/** Briefly shows the icon of each gift that the room receives. */
export function GiftAnimation({ sessionId }: { sessionId: string }) {
  const [giftName, setGiftName] = useState<GiftName>('thanks');
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: progress.get() }],
  }));

  useServerEvents((event) => {
    if (event.type !== 'live.gift' || event.message.sessionId !== sessionId || !event.message.gift)
      return;
    setGiftName(event.message.gift.name);
    const appear = withTiming(1, { duration: durations.medium });
    const disappear = withTiming(0, { duration: durations.long });
    progress.set(withSequence(appear, withDelay(HOLD_DURATION_MS, disappear)));
  });

  return (
    <Animated.View aria-hidden style={[styles.icon, animatedStyle]}>
      <IconDisc icon={GIFT_ICONS[giftName]} color="coin" size={88} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', right: spacing.xxl, bottom: spacing.xxl, pointerEvents: 'none' },
});
