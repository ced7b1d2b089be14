import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles, useColors } from '../theme/theme';
import { radius } from '../theme/tokens';

interface ProgressBarProps {
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({ fraction, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.divider },
  fill: { height: 8 },
}));
