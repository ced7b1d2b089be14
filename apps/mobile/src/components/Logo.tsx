import Svg, { Path, Rect } from 'react-native-svg';

import { tintColor } from '../theme/colors';
import { useColors } from '../theme/theme';

/** The Goodturn mark: a G drawn as an arrow that turns back toward its center. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={20} fill={tintColor(colors.reputation)} />
      <Path
        d="M47.5 23.5A17 17 0 1 0 53 36H35m6-6-6 6 6 6"
        fill="none"
        stroke={colors.reputation}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
