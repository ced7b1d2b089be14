import Svg, { Path, Rect } from 'react-native-svg';

import { tintColor } from '../theme/colors';
import { logoMark } from '../theme/logoMark';
import { useColors } from '../theme/theme';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${logoMark.size} ${logoMark.size}`} aria-hidden>
      <Rect
        width={logoMark.size}
        height={logoMark.size}
        rx={logoMark.cornerRadius}
        fill={tintColor(colors.reputation)}
      />
      <Path
        d={logoMark.path}
        fill="none"
        stroke={colors.reputation}
        strokeWidth={logoMark.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
