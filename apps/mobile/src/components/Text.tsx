import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { fontFamilies, type TextVariant, textVariants } from '../theme/tokens';

/** iOS scales text up to 3.6 times, at which one word of a headline is wider than a phone. */
const MAX_SCALED_FONT_SIZE = 56;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  ref?: Ref<NativeText>;
}

/** A nested Text does not inherit its parent's variant or color; pass them again. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  isBold,
  isCentered,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize}
      {...props}
      style={[
        textVariants[variant],
        // flexShrink lets text wrap or truncate inside a row.
        { color: colors[color], flexShrink: 1 },
        isBold && {
          fontFamily: variant === 'content' ? fontFamilies.serifBold : fontFamilies.sansBold,
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
