import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorName, fixedColors } from '../theme/colors';
import { useColors } from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
export type IconColor = ColorName | 'onImage';

interface IconProps {
  name: IconName;
  size?: number;
  color?: IconColor;
}

/** A decorative glyph. The control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps) {
  const colors = useColors();
  const glyphColor = color === 'onImage' ? fixedColors.onImage : colors[color];
  return <MaterialCommunityIcons name={name} size={size} color={glyphColor} aria-hidden />;
}
