import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { ACTION_ICON_SIZE } from './actionStyles';

const BLADE_PATH = 'M21 3C10 3 4.5 7.5 4.5 13.5a6 6 0 0 0 6 6C16.5 19.5 21 14 21 3Z';
const STEM_PATH = 'M3 21l3-3';
const VEIN_PATH = 'M7 17l7-7';

/** The Helpful glyph. The icon font has no outlined leaf for the unmarked state. */
export function LeafIcon({ color, isFilled }: { color: ColorName; isFilled: boolean }) {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={ACTION_ICON_SIZE}
      height={ACTION_ICON_SIZE}
      viewBox="0 0 24 24"
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={BLADE_PATH} fill={isFilled ? colors[color] : 'none'} />
      <Path d={STEM_PATH} />
      <Path d={VEIN_PATH} stroke={isFilled ? colors.background : colors[color]} />
    </Svg>
  );
}
