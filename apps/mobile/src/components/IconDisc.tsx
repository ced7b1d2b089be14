import { type ColorName, tintColor } from '../theme/colors';
import { useColors } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconDiscProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconDisc({ icon, color = 'accent', size = 40 }: IconDiscProps) {
  const colors = useColors();
  const disc = {
    width: size,
    height: size,
    borderRadius: radius.full,
    backgroundColor: tintColor(colors[color]),
  };
  return (
    <Column align="center" justify="center" style={disc}>
      <Icon name={icon} size={size / 2} color={color} />
    </Column>
  );
}
