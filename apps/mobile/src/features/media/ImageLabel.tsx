import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { fixedColors } from '../../theme/colors';
import { controlText, radius, spacing } from '../../theme/tokens';

const MAX_TEXT_SCALE = 1.4;

interface ImageLabelProps {
  text: string;
  icon?: IconName;
  side: 'left' | 'right';
}

/** A pill in a bottom corner of an image. The image's control announces the same information. */
export function ImageLabel({ text, icon, side }: ImageLabelProps) {
  return (
    <View aria-hidden style={[styles.pill, styles[side]]}>
      {icon && <Icon name={icon} size={14} color="onImage" />}
      <Text style={styles.text} numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: fixedColors.backdrop,
    pointerEvents: 'none',
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
  text: { ...controlText.badge, color: fixedColors.onImage, fontVariant: ['tabular-nums'] },
});
